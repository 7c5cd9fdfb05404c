import {t} from 'i18next';
import {View} from 'react-native';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Footnote} from '../../components/common/Footnote';
import {IconButton} from '../../components/common/IconButton';
import {LargeFigure} from '../../components/common/LargeFigure';
import {EmptyState} from '../../components/feedback/EmptyState';
import {FailureNotice, Notice} from '../../components/feedback/Notice';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {AlreadyResolvedNotice} from '../../components/recurring/AlreadyResolvedNotice';
import {
  DueDateSection,
  type DueDateSectionProps,
} from '../../components/recurring/DueDateSection';
import type {ApiFailure} from '../../domain/failure';
import type {CurrencyUnit} from '../../domain/money';
import {
  canSubmitRows,
  countRows,
  sumNetMinor,
  type DueRow,
} from '../../domain/recurring/dueRows';
import type {QueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import type {Occurrence, ResolvedOccurrence} from '../../types/api.generated';

interface DueNowScreenProps extends Omit<DueDateSectionProps, 'dueDate'> {
  query: QueryState<Occurrence[]>;
  currencyUnit: CurrencyUnit | undefined;
  /** Whether the occurrences differ from those that the screen opened with. */
  hasListChanged: boolean;
  alreadyResolved: (Occurrence & ResolvedOccurrence)[];
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onSubmit: () => void;
  onOpenList: () => void;
  onBack: () => void;
}

function formatSubmitLabel(rows: DueRow[]): string {
  const saveCount = countRows(rows, 'save');
  const skipCount = countRows(rows, 'skip');
  if (skipCount === 0) {
    return t('dueNow.save', {count: saveCount});
  }
  return saveCount === 0
    ? t('dueNow.skipOnly', {count: skipCount})
    : t('dueNow.saveAndSkip', {saveCount, skipCount});
}

export function DueNowScreen({
  query,
  rows,
  currencyUnit,
  hasListChanged,
  alreadyResolved,
  failure,
  isSubmitting,
  onSubmit,
  onOpenList,
  onBack,
  ...sectionProps
}: DueNowScreenProps) {
  const {formatMoney} = useFormatters();
  const hasRows = rows.length > 0;
  const dueDates = [...new Set(rows.map(row => row.occurrence.due_date))];
  const header = hasRows && currencyUnit && (
    <View>
      <LargeFigure
        text={formatMoney(sumNetMinor(rows), currencyUnit)}
        variant="hero"
        isCentered
      />
      <AppText color="onHeader" isCentered>
        {t('dueNow.selectedCount', {
          selectedCount: countRows(rows, 'save'),
          rowCount: rows.length,
        })}
      </AppText>
    </View>
  );
  const footer = hasRows && (
    <>
      <FailureNotice failure={failure} />
      {hasListChanged && !failure && (
        <Notice tone="info" icon="update" title={t('dueNow.changed')} />
      )}
      <Button
        label={formatSubmitLabel(rows)}
        isDisabled={!canSubmitRows(rows)}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <QueryScreen
      title={t('dueNow.title')}
      query={query}
      offlineMessage={t('dueNow.offline')}
      action={
        <IconButton
          icon="calendar-sync-outline"
          label={t('recurring.title')}
          color="onHeader"
          onPress={onOpenList}
        />
      }
      header={header}
      footer={footer}
      onBack={onBack}>
      {occurrences => (
        <>
          <AlreadyResolvedNotice
            occurrences={alreadyResolved}
            rowContext={sectionProps.rowContext}
          />
          {dueDates.map(dueDate => (
            <DueDateSection
              key={dueDate}
              {...sectionProps}
              dueDate={dueDate}
              rows={rows.filter(row => row.occurrence.due_date === dueDate)}
            />
          ))}
          {occurrences.length > rows.length && (
            <Footnote
              text={t('dueNow.remaining', {
                count: occurrences.length - rows.length,
              })}
            />
          )}
          {!hasRows && (
            <EmptyState
              icon="calendar-check-outline"
              title={t('dueNow.emptyTitle')}
              message={t('dueNow.emptyMessage')}
              action={{label: t('dueNow.showAll'), onPress: onOpenList}}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
