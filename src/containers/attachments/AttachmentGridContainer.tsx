import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AttachmentGrid} from '../../components/attachments/AttachmentGrid';
import type {AttachmentView} from '../../domain/attachments/attachments';
import type {AppNavigation} from '../../navigation/routes';
import {AttachmentPreviewContainer} from './AttachmentPreviewContainer';

interface AttachmentGridContainerProps {
  attachments: AttachmentView[];
  children?: ReactNode;
  onRemove?: (attachmentId: string) => void;
}

export function AttachmentGridContainer({
  attachments,
  ...gridProps
}: AttachmentGridContainerProps) {
  const navigation = useNavigation<AppNavigation>();
  return (
    <AttachmentGrid
      {...gridProps}
      attachments={attachments}
      renderPreview={attachment => (
        <AttachmentPreviewContainer attachment={attachment} size="thumbnail" />
      )}
      onOpen={initialIndex =>
        navigation.navigate('AttachmentViewer', {attachments, initialIndex})
      }
    />
  );
}
