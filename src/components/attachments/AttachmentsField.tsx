import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_ATTACHMENT_COUNT} from '../../domain/attachments/attachments';
import type {PickedFileError} from '../../domain/attachments/pickedFiles';
import {LabeledField} from '../forms/LabeledField';
import {FieldMessage} from '../forms/FieldText';

export type PickError =
  PickedFileError | 'unavailable' | 'failed' | 'interrupted';

interface AttachmentsFieldProps {
  children: ReactNode;
  attachmentCount: number;
  /** The number of attachments that have no thumbnail because their metadata is not loaded. */
  unlistedCount: number;
  pickErrors: PickError[];
}

/** The label and the messages around a form's thumbnails. */
export function AttachmentsField({
  children,
  attachmentCount,
  unlistedCount,
  pickErrors,
}: AttachmentsFieldProps) {
  const {t} = useTranslation();
  return (
    <LabeledField
      label={
        attachmentCount === 0
          ? t('attachments.title')
          : t('attachments.titleWithCount', {
              count: attachmentCount,
              maximum: MAX_ATTACHMENT_COUNT,
            })
      }>
      {pickErrors.map((error, index) => (
        <FieldMessage
          key={index}
          error={t(`attachments.pickErrors.${error}`)}
        />
      ))}
      {children}
      {unlistedCount > 0 && (
        <FieldMessage
          hint={t('attachments.unlisted', {count: unlistedCount})}
        />
      )}
    </LabeledField>
  );
}
