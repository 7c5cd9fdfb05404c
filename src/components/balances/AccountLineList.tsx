import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {LineItem} from '../../domain/balances/accountLines';
import {
  isSchoolAccount,
  type AccountView,
} from '../../domain/balances/accountViews';
import type {RowContext} from '../../domain/transactions/rowContext';
import {useFormatters} from '../../i18n/formatters';
import {shadows} from '../../styles/colors';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import type {AccountLine} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {PagedList} from '../layout/PagedList';
import type {PagedQueryState} from '../layout/PagingFooter';
import {AccountLineRow} from './AccountLineRow';
import {useRowTextOffset} from './BalanceRow';

const SHADOW_EXTENT = 8;

export interface AccountLineListProps {
  account: AccountView;
  query: PagedQueryState<LineItem>;
  rowContext: RowContext;
  onOpenLine: (line: AccountLine) => void;
}

/** A virtualised list whose rows form one card for each month. */
export function AccountLineList({
  account,
  query,
  rowContext,
  onOpenLine,
}: AccountLineListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dividerInset = useRowTextOffset();
  const {formatDate, today} = useFormatters();
  const isAdmin = rowContext.viewerRole === 'admin';

  function renderItem({item}: {item: LineItem}) {
    const {line, isFirstOfMonth, isLastOfMonth} = item;
    const isCurrentYear = line.date.slice(0, 4) === today.slice(0, 4);
    return (
      <View style={styles.cell}>
        {isFirstOfMonth && (
          <AppText variant="section" role="heading" style={styles.month}>
            {formatDate(line.date, isCurrentYear ? 'month' : 'monthYear')}
          </AppText>
        )}
        <View
          testID="account-line"
          style={[
            styles.segment,
            isFirstOfMonth && styles.firstSegment,
            isLastOfMonth && styles.lastSegment,
          ]}>
          {!isFirstOfMonth && <Divider style={{marginStart: dividerInset}} />}
          <AccountLineRow
            line={line}
            account={account}
            category={
              line.transaction &&
              rowContext.categoriesById.get(line.transaction.category_id)
            }
            offersRecording={item.hasOpenDifference && isSchoolAccount(account)}
            onPress={
              isAdmin || !line.check ? () => onOpenLine(line) : undefined
            }
          />
        </View>
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={renderItem}
      keyExtractor={({line}) => line.id}
      getItemType={({line}) => line.kind}
      // Every account has at least its opening line.
      emptyState={null}
      offlineMessage={t('accountLines.offline')}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // Clips the shadow between two rows, and leaves room for it beside them.
  cell: {
    overflow: 'hidden',
    marginHorizontal: -SHADOW_EXTENT,
    paddingHorizontal: SHADOW_EXTENT,
  },
  month: {paddingTop: 18, paddingBottom: spacing.cardGap},
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  firstSegment: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    marginBottom: SHADOW_EXTENT,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
