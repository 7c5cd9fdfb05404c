import {useMemo} from 'react';
import type {AttachmentSource} from '../../platform/attachments';
import {pickAttachments} from '../../store/transactionForm/openForm';
import {useAppDispatch} from '../useAppStore';
import {usePlatform} from '../usePlatform';

export function useAttachmentPicker() {
  const dispatch = useAppDispatch();
  const {attachmentPicker} = usePlatform();
  return useMemo(
    () => ({
      pickAttachments: (source: AttachmentSource, maxCount: number) =>
        dispatch(pickAttachments(source, maxCount)),
      openSystemSettings: () => attachmentPicker.openSystemSettings(),
    }),
    [dispatch, attachmentPicker],
  );
}
