import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AttachmentGrid} from '../../components/attachments/AttachmentGrid';
import type {ThumbnailSize} from '../../components/attachments/AttachmentThumbnail';
import type {AttachmentView} from '../../domain/attachments/attachments';
import type {AppNavigation} from '../../navigation/routes';
import {AttachmentPreviewContainer} from './AttachmentPreviewContainer';

interface AttachmentGridContainerProps {
  attachments: AttachmentView[];
  size?: ThumbnailSize;
  children?: ReactNode;
  onRemove?: (attachmentId: string) => void;
}

export function AttachmentGridContainer({
  attachments,
  size = 'medium',
  ...gridProps
}: AttachmentGridContainerProps) {
  const navigation = useNavigation<AppNavigation>();
  return (
    <AttachmentGrid
      {...gridProps}
      attachments={attachments}
      size={size}
      renderPreview={attachment => (
        <AttachmentPreviewContainer
          attachment={attachment}
          size={size === 'large' ? 'original' : 'thumbnail'}
        />
      )}
      onOpen={initialIndex =>
        navigation.navigate('AttachmentViewer', {attachments, initialIndex})
      }
    />
  );
}
