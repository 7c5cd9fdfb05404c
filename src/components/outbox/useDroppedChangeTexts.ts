import {useTranslation} from 'react-i18next';
import {PDF_MIME} from '../../domain/attachments/attachments';
import {
  getDroppedChangeKind,
  listFieldChanges,
} from '../../domain/outbox/droppedChanges';
import type {DroppedChange} from '../../domain/outbox/outbox';
import {useFormatters} from '../../i18n/formatters';

export function useDroppedChangeTexts(change: DroppedChange) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {transaction, addedAttachments, cause} = change;
  const fileCount = addedAttachments.length;
  const hasPdf = addedAttachments.some(({mime}) => mime === PDF_MIME);
  const files = t(`droppedChange.${hasPdf ? 'receipt' : 'photo'}`, {
    count: fileCount,
  });

  function describeCause() {
    if (cause === null) {
      return t('droppedChange.causeNotFound');
    }
    const verb = t(`droppedChange.verbs.${cause.action}`);
    return cause.actorId === transaction.created_by
      ? t('droppedChange.causeOtherDevice', {verb})
      : t('droppedChange.causeOtherUser', {verb, name: cause.actorName});
  }

  function describeKeptInput() {
    const fieldChanges = listFieldChanges(change);
    if (fieldChanges.length === 0) {
      return fileCount === 0
        ? ''
        : t('droppedChange.kept', {subject: files, count: fileCount});
    }
    const isAmountOnly = fieldChanges.every(
      ({field}) => field === 'amount_minor',
    );
    const values = isAmountOnly
      ? formatMoney(transaction.amount_minor, transaction)
      : t('droppedChange.changes');
    return fileCount === 0
      ? t('droppedChange.kept', {subject: values, count: isAmountOnly ? 1 : 2})
      : t('droppedChange.keptBoth', {values, files});
  }

  return {
    title: t(`droppedChange.titles.${getDroppedChangeKind(change)}`),
    cause: describeCause(),
    keptInput: describeKeptInput(),
    saveFilesLabel: t('droppedChange.saveFiles', {files}),
  };
}
