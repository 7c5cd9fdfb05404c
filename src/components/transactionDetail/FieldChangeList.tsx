import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import {isAttachmentChange} from '../../domain/transactionDetail/history';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {
  EditableField,
  TransactionValues,
} from '../../domain/transactions/transactionValues';
import {useFormatters} from '../../i18n/formatters';
import type {FieldChange} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {StudentNamesContext} from '../students/studentNames';

type ValueFormatters = {
  [Field in EditableField]: (
    value: TransactionValues[Field],
  ) => string | null | undefined;
};

interface ValueChange {
  field: EditableField;
  from: TransactionValues[EditableField];
  to: TransactionValues[EditableField];
}

interface FieldChangeListProps {
  changes: FieldChange[];
  currencyUnit: CurrencyUnit;
  rowContext: RowContext;
  color: string;
}

/** One line per changed value, such as "Amount: $35.50 → $355.00", then the attachment counts. */
export function FieldChangeList({
  changes,
  currencyUnit,
  rowContext,
  color,
}: FieldChangeListProps) {
  const {t} = useTranslation();
  const {formatMoney, formatDate} = useFormatters();
  const studentNames = useContext(StudentNamesContext);
  const labels: Record<EditableField, string> = {
    type: t('transactionForm.type'),
    amount_minor: t('transactionForm.amount'),
    date: t('transactionForm.date'),
    category_id: t('transactionForm.category'),
    payment_method_id: t('transactionForm.paymentMethod'),
    description: t('transactionForm.description'),
    allocations: t('students.title'),
  };
  const valueFormatters: ValueFormatters = {
    type: type => t(`types.${type}`),
    amount_minor: amountMinor => formatMoney(amountMinor, currencyUnit),
    date: date => formatDate(date, 'dayMonthYear'),
    category_id: id => rowContext.categoriesById.get(id)?.name,
    payment_method_id: id => rowContext.paymentMethodsById.get(id)?.name,
    description: text => text && `“${text}”`,
    allocations: allocations =>
      allocations
        .map(
          ({student_id, amount_minor}) =>
            `${studentNames[student_id] ?? ''} ${formatMoney(amount_minor, currencyUnit)}`,
        )
        .join(', ') || null,
  };

  function formatValue<Field extends EditableField>(
    field: Field,
    value: TransactionValues[Field],
  ) {
    return (
      valueFormatters[field](value) ?? t('transactionDetail.changes.noValue')
    );
  }

  const lines = changes
    .filter(({field}) => field in valueFormatters)
    .map(change => {
      const {field, from, to} = change as ValueChange;
      return t('transactionDetail.changes.line', {
        label: labels[field],
        change: `${formatValue(field, from)} → ${formatValue(field, to)}`,
      });
    });
  const attachmentChanges = changes.filter(isAttachmentChange);
  const addedCount = attachmentChanges.filter(({to}) => to !== null).length;
  const removedCount = attachmentChanges.length - addedCount;
  if (removedCount > 0) {
    lines.push(t('transactionDetail.changes.removed', {count: removedCount}));
  }
  if (addedCount > 0) {
    lines.push(t('transactionDetail.changes.added', {count: addedCount}));
  }

  return (
    <View style={styles.list}>
      {lines.map(line => (
        <AppText key={line} variant="caption" selectable style={{color}}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: 2}});
