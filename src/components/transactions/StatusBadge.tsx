import {useTranslation} from 'react-i18next';
import type {DisplayStatus} from '../../domain/transactions/transactionView';
import type {Tone} from '../../styles/colors';
import {Badge} from '../common/Badge';

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  deleted: 'neutral',
  queued: 'info',
  sync_failed: 'danger',
};

export function StatusBadge({status}: {status: DisplayStatus}) {
  const {t} = useTranslation();
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
