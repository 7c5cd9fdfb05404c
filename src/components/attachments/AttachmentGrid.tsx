import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AttachmentView} from '../../domain/attachments/attachments';
import {spacing} from '../../styles/metrics';
import {FieldMessage} from '../forms/FieldText';
import {AttachmentThumbnail, type ThumbnailSize} from './AttachmentThumbnail';

interface AttachmentGridProps {
  attachments: AttachmentView[];
  size: ThumbnailSize;
  renderPreview: (attachment: AttachmentView) => ReactNode;
  /** Content after the thumbnails, on their last line if it fits. */
  children?: ReactNode;
  onOpen: (index: number) => void;
  onRemove?: (attachmentId: string) => void;
}

/** Thumbnails, followed by the error of each file that could not be uploaded. */
export function AttachmentGrid({
  attachments,
  size,
  renderPreview,
  children,
  onOpen,
  onRemove,
}: AttachmentGridProps) {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.grid}>
        {attachments.map((attachment, index) => (
          <AttachmentThumbnail
            key={attachment.id}
            attachment={attachment}
            size={size}
            number={index + 1}
            onOpen={() => onOpen(index)}
            onRemove={onRemove && (() => onRemove(attachment.id))}>
            {renderPreview(attachment)}
          </AttachmentThumbnail>
        ))}
        {children}
      </View>
      {attachments.map(
        ({id, upload_error}, index) =>
          upload_error && (
            <FieldMessage
              key={id}
              error={t('attachments.uploadError', {
                number: index + 1,
                reason: t(`failures.${upload_error}`),
              })}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap},
});
