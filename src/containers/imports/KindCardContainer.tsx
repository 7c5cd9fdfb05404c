import {useTranslation} from 'react-i18next';
import {describeImportFailure} from '../../components/imports/ImportFailureNotice';
import {KindCard} from '../../components/imports/KindCard';
import {UploadSheet} from '../../components/imports/UploadSheet';
import {AlertSheet, FailureSheet} from '../../components/sheets/AlertSheet';
import {useFileUpload} from '../../hooks/imports/useFileUpload';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSubmission} from '../../hooks/useSubmission';
import {shareExampleFile} from '../../store/imports/importFiles';
import type {ImportKind, ImportPreview} from '../../types/api.generated';

interface KindCardContainerProps {
  kind: ImportKind;
  onUploaded: (preview: ImportPreview) => void;
}

export function KindCardContainer({kind, onUploaded}: KindCardContainerProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const upload = useFileUpload(onUploaded);
  const example = useSubmission();
  const shareExample = () =>
    dispatch(shareExampleFile(kind, t(`imports.${kind}.exampleFileName`)));
  return (
    <>
      <KindCard
        kind={kind}
        isDisabled={!isOnline}
        isUploading={upload.isRunning}
        isSharingExample={example.isSubmitting}
        onChooseFile={() => upload.startUpload(kind)}
        onShareExample={() => example.submitRequest(shareExample)}
      />
      {upload.progress && (
        <UploadSheet {...upload.progress} onCancel={upload.cancelUpload} />
      )}
      {upload.failure && (
        <AlertSheet
          title={t('imports.rejected')}
          message={describeImportFailure(upload.failure)}
        />
      )}
      <FailureSheet failure={example.failure} />
    </>
  );
}
