import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccountView} from '../../domain/balances/accountViews';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import type {QueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import type {
  BalanceCheck,
  BalanceCheckDetail,
  RecordDifferenceRequest,
} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {QueryPlaceholder} from '../feedback/QueryPlaceholder';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';
import {CategoryAvatar} from '../transactions/CategoryAvatar';
import {useBalanceTexts} from './balanceTexts';
import {CheckOutcome} from './CheckOutcome';
import {FormSheet, type SheetSubmissionProps} from '../sheets/FormSheet';
import {OptionField} from './pickerFields';
import type {TransactionLinkProps} from './SheetTransactions';
import {SummaryTable} from './SummaryTable';

const DEFAULT_CATEGORY_NAMES = ['Other', 'Other Income'];

export type DifferenceInput = Pick<
  RecordDifferenceRequest,
  'category_id' | 'expected_remaining_minor'
>;

interface CheckResultSheetProps
  extends SheetSubmissionProps<DifferenceInput>, TransactionLinkProps {
  account: AccountView;
  check: BalanceCheck;
  query: QueryState<BalanceCheckDetail>;
  closedThroughDate: string | null;
  onDismiss: () => void;
}

export function CheckResultSheet({
  account,
  check,
  query,
  closedThroughDate,
  categoriesById,
  onOpenTransaction,
  onSubmit,
  ...sheetProps
}: CheckResultSheetProps) {
  const {t} = useTranslation();
  const date = useFormatters().formatShortDate(check.date);
  const {formatAmount, formatMagnitude, describeDifference} =
    useBalanceTexts(check);
  const [categoryId, setCategoryId] = useState<string>();
  const isPeriodClosed = isInClosedPeriod(check.date, closedThroughDate);
  const remainingMinor = query.data?.remaining_minor ?? 0;
  const type = remainingMinor > 0 ? 'income' : 'expense';
  const categories = [...categoriesById.values()].filter(
    category => category.type === type && !category.archived,
  );
  const selectedCategory =
    categories.find(({id}) => id === categoryId) ??
    categories.find(({name}) => DEFAULT_CATEGORY_NAMES.includes(name)) ??
    categories.at(-1);
  const canRecord =
    query.data?.difference_status === 'recordable' &&
    !isPeriodClosed &&
    selectedCategory !== undefined;

  return (
    <FormSheet
      {...sheetProps}
      title={t('balanceChecks.resultTitle', {name: account.name, date})}
      cancelLabel={t('balanceChecks.notNow')}
      action={
        canRecord
          ? {
              label: t('balanceChecks.recordAmount', {
                amount: formatMagnitude(remainingMinor),
              }),
              onPress: () =>
                onSubmit({
                  category_id: selectedCategory.id,
                  expected_remaining_minor: remainingMinor,
                }),
            }
          : undefined
      }>
      <SummaryTable
        rows={[
          {label: t('balanceChecks.checkedBy'), value: check.created_by_name},
          {
            label: t('balanceChecks.expected'),
            value: formatAmount(check.expected_minor),
          },
          {
            label: t(`balanceChecks.amount.${account.medium}`),
            value: formatAmount(check.actual_minor),
          },
          {
            label: t('balanceChecks.difference'),
            value: describeDifference(check.difference_minor),
            isTotal: true,
          },
        ]}
      />
      {query.data ? (
        <CheckOutcome
          check={query.data}
          isPeriodClosed={isPeriodClosed}
          categoriesById={categoriesById}
          onOpenTransaction={onOpenTransaction}
        />
      ) : (
        <QueryPlaceholder
          query={query}
          offlineMessage={t('balances.offline')}
          skeletonRowCount={1}
        />
      )}
      {canRecord && (
        <>
          <AppText color="onSurfaceVariant">
            {t(`balanceChecks.offer.${type}`, {date})}
          </AppText>
          <OptionField
            label={t('balanceChecks.category')}
            options={categories.map(category => ({
              value: category.id,
              title: category.name,
              leading: (
                <CategoryAvatar category={category} size={LIST_ROW_ICON_SIZE} />
              ),
            }))}
            value={selectedCategory.id}
            onChange={setCategoryId}
          />
        </>
      )}
    </FormSheet>
  );
}
