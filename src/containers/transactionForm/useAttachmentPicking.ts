import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {PickError} from '../../components/attachments/AttachmentsField';
import type {LocalAttachment} from '../../domain/attachments/attachments';
import {useAttachmentPicker} from '../../hooks/attachments/useAttachmentPicker';
import type {AttachmentSource} from '../../platform/attachments';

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
  const picker = useAttachmentPicker();
  const [activeSource, setActiveSource] = useState<AttachmentSource | null>(
    null,
  );
  const [pickErrors, setPickErrors] = useState<PickError[]>([]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const dismissCameraDenial = () => setIsCameraDenied(false);

  async function pickAttachments(source: AttachmentSource) {
    Keyboard.dismiss();
    dismissCameraDenial();
    setPickErrors([]);
    setActiveSource(source);
    onPickingChange(true);
    await storeForm();
    const result = await picker.pickAttachments(source, maxCount);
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
    await picker.openSystemSettings();
  }

  return {
    activeSource,
    pickErrors,
    isCameraDenied,
    pickAttachments,
    openSystemSettings,
    dismissCameraDenial,
  };
}
