import {useTranslation} from 'react-i18next';
import type {UploadProgress} from '../../store/imports/importFiles';
import {Button} from '../common/Button';
import {FileProgress} from '../feedback/FileProgress';
import {BottomSheet} from '../sheets/BottomSheet';

interface UploadSheetProps extends UploadProgress {
  onCancel: () => void;
}

export function UploadSheet({fileName, sentRatio, onCancel}: UploadSheetProps) {
  const {t} = useTranslation();
  const percentage = Math.floor(sentRatio * 100);
  const isSending = sentRatio < 1;
  return (
    <BottomSheet
      title={fileName}
      footer={
        <Button
          label={t('common.cancel')}
          variant="outlined"
          onPress={onCancel}
        />
      }
      onDismiss={onCancel}>
      <FileProgress
        label={isSending ? t('imports.uploading') : t('imports.reading')}
        valueText={
          isSending ? t('imports.percentage', {percentage}) : undefined
        }
        ratio={sentRatio}
      />
    </BottomSheet>
  );
}
