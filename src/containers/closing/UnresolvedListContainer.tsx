import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DueSection} from '../../components/closing/DueSection';
import {UnresolvedNotice} from '../../components/closing/UnresolvedNotice';
import {QueryPlaceholder} from '../../components/feedback/QueryPlaceholder';
import {
  countUnresolved,
  filterDueInPeriod,
  UNRESOLVED_STATUSES,
} from '../../domain/closing/closing';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import type {QueryState} from '../../hooks/useQueryState';
import type {AppNavigation} from '../../navigation/routes';
import type {ClosingPreview, Occurrence} from '../../types/api.generated';
import {UnresolvedSectionContainer} from './UnresolvedSectionContainer';

interface UnresolvedListContainerProps {
  preview: ClosingPreview;
  occurrencesQuery: QueryState<Occurrence[]>;
}

export function UnresolvedListContainer({
  preview,
  occurrencesQuery,
}: UnresolvedListContainerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {categoriesById} = useRowContext();
  const occurrences = occurrencesQuery.data;
  if (!occurrences) {
    return (
      <QueryPlaceholder
        query={occurrencesQuery}
        offlineMessage={t('closing.offline')}
        skeletonRowCount={1}
      />
    );
  }
  const statuses = UNRESOLVED_STATUSES.filter(
    status => preview[`${status}_count`] > 0,
  );
  const dueOccurrences = filterDueInPeriod(occurrences, preview);
  return (
    <>
      <UnresolvedNotice count={countUnresolved(preview, occurrences)} />
      {statuses.map(status => (
        <UnresolvedSectionContainer
          key={status}
          preview={preview}
          status={status}
        />
      ))}
      {dueOccurrences.length > 0 && (
        <DueSection
          occurrences={dueOccurrences}
          categoriesById={categoriesById}
          onOpenDue={() => navigation.navigate('DueNow')}
        />
      )}
    </>
  );
}
