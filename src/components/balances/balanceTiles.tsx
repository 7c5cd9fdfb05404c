import {useTranslation} from 'react-i18next';
import {
  getExplainedMinor,
  summarizeAccounts,
  type AccountView,
  type Balances,
} from '../../domain/balances/accountViews';
import {DashboardTile} from '../dashboard/DashboardTile';
import {useBalanceTexts} from './balanceTexts';

export function SchoolMoneyTile({
  balances,
  onPress,
}: {
  balances: Balances;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const {formatAmount, formatMagnitude} = useBalanceTexts(balances.settings);
  const {schoolMinor, peopleMinor, people} = summarizeAccounts(
    balances.accounts,
  );
  const peopleCaption = t(
    peopleMinor < 0 ? 'balances.tile.owedToStaff' : 'balances.tile.withStaff',
    {amount: formatMagnitude(peopleMinor)},
  );
  return (
    <DashboardTile
      icon="bank-outline"
      title={t('balances.tile.school')}
      figure={formatAmount(schoolMinor)}
      caption={
        people.length > 0 ? peopleCaption : t('balances.tile.nothingWithStaff')
      }
      onPress={onPress}
    />
  );
}

export function OwnCashTile({
  account,
  onPress,
}: {
  account: AccountView;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const {formatMagnitude} = useBalanceTexts(account);
  const {displayedMinor} = account;

  function getCaption(): string | undefined {
    const explainedMinor = getExplainedMinor(account);
    const waitingMinor = account.pending_minor + account.queuedMinor;
    if (displayedMinor < 0 && explainedMinor > 0) {
      return t('balances.tile.unresolved', {
        amount: formatMagnitude(explainedMinor),
      });
    }
    if (displayedMinor === 0) {
      return t('balances.settled');
    }
    return waitingMinor === 0
      ? undefined
      : t('balances.tile.waiting', {amount: formatMagnitude(waitingMinor)});
  }

  return (
    <DashboardTile
      icon="cash"
      title={t(
        displayedMinor < 0 ? 'balances.tile.owed' : 'balances.tile.held',
      )}
      figure={formatMagnitude(displayedMinor)}
      caption={getCaption()}
      onPress={onPress}
    />
  );
}
