import {useTranslation} from 'react-i18next';
import {
  summarizeAccounts,
  type AccountView,
  type Balances,
} from '../../domain/balances/accountViews';
import {Footnote} from '../common/Footnote';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {AccountRow, PersonRow} from './accountRows';
import {useRowTextOffset} from './BalanceRow';
import {useBalanceTexts} from './balanceTexts';

export interface BalanceSectionsProps {
  balances: Balances;
  onAddAccount: () => void;
  onOpenAccount: (accountId: string) => void;
  onSettle: (account: AccountView) => void;
}

export function BalanceSections({
  balances,
  onAddAccount,
  onOpenAccount,
  onSettle,
}: BalanceSectionsProps) {
  const {t} = useTranslation();
  const dividerInset = useRowTextOffset();
  const {formatAmount} = useBalanceTexts(balances.settings);
  const {
    schoolAccounts,
    archivedAccounts,
    people,
    peopleMinor,
    peoplePendingMinor,
  } = summarizeAccounts(balances.accounts);

  function renderAccounts(accounts: AccountView[]) {
    return (
      <ListGroup dividerInset={dividerInset}>
        {accounts.map(account => (
          <AccountRow
            key={account.id}
            account={account}
            onPress={() => onOpenAccount(account.id)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <Section
        title={t('balances.accounts')}
        link={{label: t('balances.add'), onPress: onAddAccount}}>
        {renderAccounts(schoolAccounts)}
      </Section>
      <Section
        title={t('balances.withStaff')}
        value={formatAmount(peopleMinor)}>
        <ListGroup dividerInset={dividerInset}>
          {people.map(account => (
            <PersonRow
              key={account.id}
              account={account}
              onPress={() => onOpenAccount(account.id)}
              onSettle={() => onSettle(account)}
            />
          ))}
          {people.length === 0 && (
            <ListRow
              icon="check"
              title={t('balances.allSettled')}
              subtitle={t('balances.allSettledHint')}
            />
          )}
        </ListGroup>
        {peoplePendingMinor !== 0 && (
          <Footnote
            text={t('balances.includesWaiting', {
              amount: formatAmount(peoplePendingMinor),
            })}
          />
        )}
      </Section>
      {archivedAccounts.length > 0 && (
        <Section title={t('archive.section')}>
          {renderAccounts(archivedAccounts)}
        </Section>
      )}
    </>
  );
}
