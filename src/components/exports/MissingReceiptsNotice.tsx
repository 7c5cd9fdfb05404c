import {useTranslation} from 'react-i18next';
import type {MissingReceipts} from '../../domain/exports/missingReceipts';
import {Notice} from '../feedback/Notice';
import {useAnnouncement} from '../feedback/useAnnouncement';

export function MissingReceiptsNotice({
  transactionNumbers,
  transactionCount,
}: MissingReceipts) {
  const {t} = useTranslation();
  const numbers = transactionNumbers.map(number => `#${number}`).join(', ');
  const unlistedCount = transactionCount - transactionNumbers.length;
  const title =
    unlistedCount > 0
      ? t('exporting.missingReceipts.partialTitle', {numbers, unlistedCount})
      : t('exporting.missingReceipts.title', {
          numbers,
          count: transactionCount,
        });
  useAnnouncement(title);
  return (
    <Notice
      tone="warning"
      icon="file-alert-outline"
      title={title}
      detail={t('exporting.missingReceipts.detail')}
    />
  );
}
