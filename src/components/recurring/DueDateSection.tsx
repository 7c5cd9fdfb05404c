import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EARLIEST_DATE,
  getLatestTransactionDate,
  shiftDate,
} from '../../domain/dates';
import type {DueRow, RowInput} from '../../domain/recurring/dueRows';
import type {RowContext} from '../../domain/transactions/rowContext';
import {useFormatters} from '../../i18n/formatters';
import type {DatePickerProps} from '../../platform/views';
import {ListGroup} from '../layout/ListGroup';
import {Section} from '../layout/Section';
import {OccurrenceRow} from './OccurrenceRow';

export interface DueDateSectionProps {
  dueDate: string;
  rows: DueRow[];
  rowContext: RowContext;
  closedThroughDate: string | null;
  DatePicker: ComponentType<DatePickerProps>;
  onChangeRow: (key: string, input: RowInput) => void;
  onEdit: (recurringTransactionId: string) => void;
}

/** The occurrences of one due date, which can be saved on another date together. */
export function DueDateSection({
  dueDate,
  rows,
  rowContext,
  closedThroughDate,
  DatePicker,
  onChangeRow,
  onEdit,
}: DueDateSectionProps) {
  const {t} = useTranslation();
  const {formatDate, today} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentYear = dueDate.slice(0, 4) === today.slice(0, 4);
  const firstOpenDate = closedThroughDate
    ? shiftDate(closedThroughDate, 1)
    : EARLIEST_DATE;
  const currentDate = rows[0]?.date ?? dueDate;

  function selectDate(date: string) {
    setIsPickerOpen(false);
    rows.forEach(({key}) => onChangeRow(key, {date}));
  }

  return (
    <Section
      title={formatDate(dueDate, isCurrentYear ? 'weekdayDayMonth' : 'full')}
      link={{
        label: t('dueNow.changeDate'),
        onPress: () => setIsPickerOpen(true),
      }}>
      <ListGroup>
        {rows.map(row => (
          <OccurrenceRow
            key={row.key}
            row={row}
            rowContext={rowContext}
            onChange={input => onChangeRow(row.key, input)}
            onEdit={() => onEdit(row.occurrence.recurring_transaction_id)}
          />
        ))}
      </ListGroup>
      {isPickerOpen && (
        <DatePicker
          title={t('dueNow.datePickerTitle')}
          date={currentDate < firstOpenDate ? firstOpenDate : currentDate}
          minimumDate={firstOpenDate}
          maximumDate={getLatestTransactionDate(today)}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
