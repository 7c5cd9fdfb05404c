import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AttachmentsField} from '../../components/attachments/AttachmentsField';
import {CameraDeniedSheet} from '../../components/attachments/CameraDeniedSheet';
import {RemoveAttachmentSheet} from '../../components/attachments/RemoveAttachmentSheet';
import {SourceButtons} from '../../components/attachments/SourceButtons';
import {AlertSheet, FailureSheet} from '../../components/sheets/AlertSheet';
import type {TransactionForm} from '../../components/transactionForm/formControl';
import {MAX_ATTACHMENT_COUNT} from '../../domain/attachments/attachments';
import {listFormAttachments} from '../../domain/transactionForm/transactionForm';
import type {TransactionDetailView} from '../../domain/transactions/transactionView';
import {useSubmission} from '../../hooks/useSubmission';
import {AttachmentGridContainer} from './AttachmentGridContainer';
import {useAttachmentPicking} from '../../hooks/attachments/useAttachmentPicking';

interface AttachmentsFieldContainerProps {
  form: TransactionForm;
  original: TransactionDetailView | null;
  storeForm: () => Promise<void>;
  onPickingChange: (isPicking: boolean) => void;
}

export function AttachmentsFieldContainer({
  form: {control, getValues},
  original,
  ...pickingOptions
}: AttachmentsFieldContainerProps) {
  const {
    field: {value: addedAttachments, onChange: setAddedAttachments},
  } = useController({control, name: 'addedAttachments'});
  const {
    field: {value: removedAttachmentIds, onChange: setRemovedAttachmentIds},
  } = useController({control, name: 'removedAttachmentIds'});
  const {t} = useTranslation();
  const {submitRequest, failure} = useSubmission();
  const [idToRemove, setIdToRemove] = useState<string | null>(null);
  const attachments = listFormAttachments({
    original,
    addedAttachments,
    removedAttachmentIds,
  });
  const unlistedCount = original
    ? Math.max(0, original.attachment_count - original.attachments.length)
    : 0;
  const attachmentCount = attachments.length + unlistedCount;
  const picking = useAttachmentPicking({
    maxCount: MAX_ATTACHMENT_COUNT - attachmentCount,
    ...pickingOptions,
    onPicked: picked =>
      setAddedAttachments([...getValues('addedAttachments'), ...picked]),
  });

  function removeAttachment(attachmentId: string) {
    setIdToRemove(null);
    if (addedAttachments.some(({id}) => id === attachmentId)) {
      setAddedAttachments(
        addedAttachments.filter(({id}) => id !== attachmentId),
      );
    } else {
      setRemovedAttachmentIds([...removedAttachmentIds, attachmentId]);
    }
  }

  return (
    <>
      <AttachmentsField
        attachmentCount={attachmentCount}
        unlistedCount={unlistedCount}
        pickErrors={picking.pickErrors}>
        <AttachmentGridContainer
          attachments={attachments}
          onRemove={setIdToRemove}>
          {attachmentCount < MAX_ATTACHMENT_COUNT && (
            <SourceButtons
              activeSource={picking.activeSource}
              onPick={source => void picking.openPicker(source)}
            />
          )}
        </AttachmentGridContainer>
      </AttachmentsField>
      {idToRemove !== null && (
        <RemoveAttachmentSheet
          onConfirm={() => removeAttachment(idToRemove)}
          onDismiss={() => setIdToRemove(null)}
        />
      )}
      {picking.isCameraDenied && (
        <CameraDeniedSheet
          onOpenSettings={() => submitRequest(picking.openSystemSettings)}
          onUsePhotoLibrary={() => void picking.openPicker('photo_library')}
          onDismiss={picking.dismissCameraDenial}
        />
      )}
      {picking.pickErrors.includes('interrupted') && (
        <AlertSheet
          title={t('attachments.notAdded')}
          message={t('attachments.pickErrors.interrupted')}
        />
      )}
      <FailureSheet failure={failure} />
    </>
  );
}
