import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {useFormatters} from '../../i18n/formatters';
import type {
  CategoryTotal,
  PaymentMethodTotal,
  Report,
  TransactionType,
} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';
import {IconCircle} from '../common/IconCircle';
import {ListGroup} from '../layout/ListGroup';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {getPaymentMethodIcon} from '../transactions/paymentMethodIcon';
import {CategoryAvatar} from '../transactions/CategoryAvatar';
import {BreakdownRow} from './BreakdownRow';

interface SectionsByTypeProps<Total> {
  titleKey: 'byCategory' | 'byPaymentMethod';
  totals: Total[];
  renderRow: (total: Total) => ReactElement;
}

function SectionsByType<Total extends {type: TransactionType}>({
  titleKey,
  totals,
  renderRow,
}: SectionsByTypeProps<Total>) {
  const {t} = useTranslation();
  return (['income', 'expense'] as const).map(type => {
    const rows = totals.filter(total => total.type === type).map(renderRow);
    return (
      rows.length > 0 && (
        <Section key={type} title={t(`reports.${titleKey}.${type}`)}>
          <ListGroup>{rows}</ListGroup>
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
  const {tints} = useAppTheme();
  const {formatMoney} = useFormatters();

  function openSummedTransactions(rowFilters: TransactionFilters) {
    const {from, to, currency} = report;
    onOpenList({from, to, currency, status: 'approved', ...rowFilters});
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
        barColor={tints[category?.color ?? 'gray'].foreground}
        amount={formatMoney(total.amount_minor, report)}
        percentage={total.percentage}
        onPress={() => openSummedTransactions({category: total.category_id})}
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
        barColor={tints.indigo.foreground}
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
      />
      <SectionsByType
        titleKey="byPaymentMethod"
        totals={report.payment_methods}
        renderRow={renderPaymentMethodRow}
      />
    </>
  );
}
