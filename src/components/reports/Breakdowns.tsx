import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {useFormatters} from '../../i18n/formatters';
import type {
  CategoryTotal,
  PaymentMethodTotal,
  PersonTotal,
  Report,
  TransactionType,
} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';
import {IconCircle} from '../common/IconCircle';
import {InitialsAvatar} from '../common/InitialsAvatar';
import {ListGroup} from '../layout/ListGroup';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {getPaymentMethodIcon} from '../transactions/paymentMethodIcon';
import {CategoryAvatar} from '../transactions/CategoryAvatar';
import {BreakdownRow} from './BreakdownRow';
import {DonutChart} from './DonutChart';

interface SectionsByTypeProps<Total> {
  titleKey: 'byCategory' | 'byPerson' | 'byPaymentMethod';
  totals: Total[];
  renderRow: (total: Total) => ReactElement;
  renderChart?: (totals: Total[], type: TransactionType) => ReactElement;
}

function SectionsByType<Total extends {type: TransactionType}>({
  titleKey,
  totals,
  renderRow,
  renderChart,
}: SectionsByTypeProps<Total>) {
  const {t} = useTranslation();
  return (['income', 'expense'] as const).map(type => {
    const typeTotals = totals.filter(total => total.type === type);
    return (
      typeTotals.length > 0 && (
        <Section key={type} title={t(`reports.${titleKey}.${type}`)}>
          <ListGroup header={renderChart?.(typeTotals, type)}>
            {typeTotals.map(renderRow)}
          </ListGroup>
        </Section>
      )
    );
  });
}

export interface BreakdownsProps {
  report: Report;
  rowContext: RowContext;
  onOpenList: (filters: TransactionFilters) => void;
}

export function Breakdowns({report, rowContext, onOpenList}: BreakdownsProps) {
  const {t} = useTranslation();
  const {tints} = useAppTheme();
  const {formatMoney} = useFormatters();

  function openSummedTransactions(rowFilters: TransactionFilters) {
    const {from, to, currency} = report;
    onOpenList({from, to, currency, status: 'approved', ...rowFilters});
  }

  function getCategoryColor(total: CategoryTotal) {
    const category = rowContext.categoriesById.get(total.category_id);
    return tints[category?.color ?? 'gray'].foreground;
  }

  function renderCategoryChart(totals: CategoryTotal[], type: TransactionType) {
    return (
      <DonutChart
        label={t(`types.${type}`)}
        total={formatMoney(report[`${type}_minor`], report)}
        segments={totals.map(total => ({
          amount: total.amount_minor,
          color: getCategoryColor(total),
        }))}
      />
    );
  }

  function renderCategoryRow(total: CategoryTotal) {
    const category = rowContext.categoriesById.get(total.category_id);
    return (
      <BreakdownRow
        key={total.category_id}
        name={category?.name}
        avatar={
          <CategoryAvatar category={category} size={LIST_ROW_ICON_SIZE} />
        }
        detail={{barColor: getCategoryColor(total)}}
        amount={formatMoney(total.amount_minor, report)}
        percentage={total.percentage}
        onPress={() => openSummedTransactions({category: total.category_id})}
      />
    );
  }

  function renderPersonRow(total: PersonTotal) {
    const {created_by: id, created_by_name: name, type} = total;
    return (
      <BreakdownRow
        key={id}
        name={name}
        avatar={<InitialsAvatar name={name} />}
        detail={{
          caption: t('reports.entryCount', {count: total.transaction_count}),
        }}
        amount={formatMoney(total.amount_minor, report)}
        percentage={total.percentage}
        onPress={() => openSummedTransactions({created_by: id, type})}
      />
    );
  }

  function renderPaymentMethodRow(total: PaymentMethodTotal) {
    const {payment_method_id: id, type} = total;
    const name = rowContext.paymentMethodsById.get(id)?.name;
    return (
      <BreakdownRow
        key={id}
        name={name}
        avatar={
          <IconCircle
            icon={getPaymentMethodIcon(name ?? '')}
            size={LIST_ROW_ICON_SIZE}
          />
        }
        detail={{barColor: tints.indigo.foreground}}
        amount={formatMoney(total.amount_minor, report)}
        percentage={total.percentage}
        onPress={() => openSummedTransactions({payment_method: id, type})}
      />
    );
  }

  return (
    <>
      <SectionsByType
        titleKey="byCategory"
        totals={report.categories}
        renderRow={renderCategoryRow}
        renderChart={renderCategoryChart}
      />
      <SectionsByType
        titleKey="byPerson"
        totals={report.people}
        renderRow={renderPersonRow}
      />
      <SectionsByType
        titleKey="byPaymentMethod"
        totals={report.payment_methods}
        renderRow={renderPaymentMethodRow}
      />
    </>
  );
}
