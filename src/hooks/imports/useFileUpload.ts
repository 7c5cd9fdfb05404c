import {useCallback, useEffect, useRef, useState} from 'react';
import {
  pickAndUploadFile,
  type UploadProgress,
} from '../../store/imports/importFiles';
import type {ImportKind, ImportPreview} from '../../types/api.generated';
import {useAppDispatch} from '../useAppStore';
import {useSubmission} from '../useSubmission';

/** `progress` is null while no file is being uploaded. Unmounting cancels the upload. */
export function useFileUpload(onUploaded: (preview: ImportPreview) => void) {
  const dispatch = useAppDispatch();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelUpload = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelUpload, [cancelUpload]);

  async function uploadFile(kind: ImportKind) {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setProgress(null);
    const preview = await dispatch(
      pickAndUploadFile(kind, {signal, onProgress: setProgress}),
    );
    if (preview !== null) {
      onUploaded(preview);
    }
  }

  return {
    startUpload: (kind: ImportKind) => submitRequest(() => uploadFile(kind)),
    cancelUpload,
    isRunning: isSubmitting,
    progress: isSubmitting ? progress : null,
    failure,
  };
}
