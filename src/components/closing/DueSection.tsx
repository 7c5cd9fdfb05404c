import {useTranslation} from 'react-i18next';
import type {RowContext} from '../../domain/transactions/rowContext';
import {useFormatters} from '../../i18n/formatters';
import type {Occurrence} from '../../types/api.generated';
import {Badge} from '../common/Badge';
import {TouchableCard} from '../common/Card';
import {Section} from '../layout/Section';
import {TransactionSummary} from '../transactions/TransactionSummary';
import {MAX_ROW_COUNT} from './UnresolvedSection';

interface DueSectionProps {
  occurrences: Occurrence[];
  categoriesById: RowContext['categoriesById'];
  onOpenDue: () => void;
}

/** The occurrences that are due in the period that is about to be closed. */
export function DueSection({
  occurrences,
  categoriesById,
  onOpenDue,
}: DueSectionProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const count = occurrences.length;
  const listLink = {label: t('closing.seeAll', {count}), onPress: onOpenDue};
  return (
    <Section
      title={t('closing.sections.due')}
      link={count > MAX_ROW_COUNT ? listLink : undefined}>
      {occurrences.slice(0, MAX_ROW_COUNT).map(occurrence => (
        <TouchableCard
          key={`${occurrence.recurring_transaction_id}/${occurrence.due_date}`}
          onPress={onOpenDue}>
          <TransactionSummary
            transaction={occurrence}
            category={categoriesById.get(occurrence.category_id)}
            detail={formatDate(occurrence.due_date, 'dayMonth')}
            badge={<Badge tone="info" label={t('closing.due')} />}
          />
        </TouchableCard>
      ))}
    </Section>
  );
}
