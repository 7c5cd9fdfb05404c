import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import type {PickError} from '../../components/attachments/AttachmentsField';
import type {LocalAttachment} from '../../domain/attachments/attachments';
import type {AttachmentSource} from '../../platform/attachments';
import {
  pickAttachments,
  wasPickInterrupted,
} from '../../store/transactionForm/openForm';
import {useAppDispatch} from '../useAppStore';
import {usePlatform} from '../usePlatform';

interface PickingOptions {
  maxCount: number;
  /** Awaited before a picker or the system settings open, because both can terminate the app. */
  storeForm: () => Promise<void>;
  onPickingChange: (isPicking: boolean) => void;
  onPicked: (attachments: LocalAttachment[]) => void;
}

/** Runs the system's pickers and tracks the outcome of the last one. */
export function useAttachmentPicking({
  maxCount,
  storeForm,
  onPickingChange,
  onPicked,
}: PickingOptions) {
  const dispatch = useAppDispatch();
  const {attachmentPicker} = usePlatform();
  const [activeSource, setActiveSource] = useState<AttachmentSource | null>(
    null,
  );
  const [pickErrors, setPickErrors] = useState<PickError[]>([]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const dismissCameraDenial = () => setIsCameraDenied(false);

  useEffect(() => {
    void dispatch(wasPickInterrupted()).then(wasInterrupted => {
      if (wasInterrupted) {
        setPickErrors(['interrupted']);
      }
    });
  }, [dispatch]);

  async function openPicker(source: AttachmentSource) {
    Keyboard.dismiss();
    dismissCameraDenial();
    setPickErrors([]);
    setActiveSource(source);
    onPickingChange(true);
    await storeForm();
    const result = await dispatch(pickAttachments(source, maxCount));
    setActiveSource(null);
    onPickingChange(false);
    if (result.status === 'picked') {
      onPicked(result.attachments);
      setPickErrors(result.errors);
    } else if (result.status === 'permission_denied') {
      setIsCameraDenied(true);
    } else if (result.status !== 'cancelled') {
      setPickErrors([result.status]);
    }
  }

  async function openSystemSettings() {
    dismissCameraDenial();
    await storeForm();
    await attachmentPicker.openSystemSettings();
  }

  return {
    activeSource,
    pickErrors,
    isCameraDenied,
    openPicker,
    openSystemSettings,
    dismissCameraDenial,
  };
}
