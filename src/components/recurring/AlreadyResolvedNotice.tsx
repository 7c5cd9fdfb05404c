import {useTranslation} from 'react-i18next';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {Occurrence, ResolvedOccurrence} from '../../types/api.generated';
import {Notice} from '../feedback/Notice';
import {useOccurrenceNames} from './useOccurrenceNames';

interface AlreadyResolvedNoticeProps {
  occurrences: (Occurrence & ResolvedOccurrence)[];
  rowContext: RowContext;
}

/** Says who resolved `occurrences` before the user's request. Renders nothing if there are none. */
export function AlreadyResolvedNotice({
  occurrences,
  rowContext,
}: AlreadyResolvedNoticeProps) {
  const {t} = useTranslation();
  const {getDatedTitle} = useOccurrenceNames(rowContext);
  const lines = occurrences.map(occurrence =>
    t(
      occurrence.transaction_id
        ? 'dueNow.alreadySaved'
        : 'dueNow.alreadySkipped',
      {admin: occurrence.resolved_by_name, name: getDatedTitle(occurrence)},
    ),
  );
  return (
    lines.length > 0 && (
      <Notice
        tone="warning"
        icon="account-edit-outline"
        title={t('dueNow.alreadyResolved', {count: lines.length})}
        detail={lines.join('\n')}
      />
    )
  );
}
