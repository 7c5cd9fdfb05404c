import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccountRow} from '../../components/balances/accountRows';
import {useRowTextOffset} from '../../components/balances/BalanceRow';
import {Footnote} from '../../components/common/Footnote';
import {QueryPlaceholder} from '../../components/feedback/QueryPlaceholder';
import {ListGroup} from '../../components/layout/ListGroup';
import {Section} from '../../components/layout/Section';
import {listClosingViews} from '../../domain/balances/accountViews';
import {useActiveBalances} from '../../hooks/balances/useBalances';
import {useQueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import type {AppNavigation} from '../../navigation/routes';
import {useListAccountTotalsQuery} from '../../store/balances/balancesApi';

/** Each account's balance and last check at the end of `closingDate`, if Balances covers that date. */
export function ClosingBalancesContainer({closingDate}: {closingDate: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {formatShortDate} = useFormatters();
  const dividerInset = useRowTextOffset();
  const balances = useActiveBalances();
  const startDate = balances?.settings.balances_start_date;
  const isCovered = !!startDate && startDate <= closingDate;
  const result = useListAccountTotalsQuery(
    {from: closingDate, to: closingDate},
    {skip: !isCovered},
  );
  const query = useQueryState(result, result.currentData);
  if (!balances || !isCovered) {
    return null;
  }
  return (
    <Section
      title={t('balances.closingTitle', {date: formatShortDate(closingDate)})}>
      {query.data ? (
        <ListGroup dividerInset={dividerInset}>
          {listClosingViews(balances.accounts, query.data).map(account => (
            <AccountRow
              key={account.id}
              account={account}
              onPress={() =>
                navigation.navigate('MoneyAccount', {
                  accountId: account.id,
                  checkDate: closingDate,
                })
              }
            />
          ))}
        </ListGroup>
      ) : (
        <QueryPlaceholder
          query={query}
          offlineMessage={t('balances.offline')}
          skeletonRowCount={2}
        />
      )}
      <Footnote text={t('balances.closingFootnote')} />
    </Section>
  );
}
