import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AttachmentGrid} from '../../components/attachments/AttachmentGrid';
import {
  ImagePreview,
  PdfPreview,
} from '../../components/attachments/AttachmentPreview';
import {
  PDF_MIME,
  type AttachmentView,
} from '../../domain/attachments/attachments';
import {useAttachmentUri} from '../../hooks/attachments/useAttachmentUri';
import type {AppNavigation} from '../../navigation/routes';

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
      renderPreview={attachment =>
        attachment.mime === PDF_MIME ? (
          <PdfPreview />
        ) : (
          <ImagePreviewContainer attachment={attachment} />
        )
      }
      onOpen={initialIndex =>
        navigation.navigate('AttachmentViewer', {attachments, initialIndex})
      }
    />
  );
}

function ImagePreviewContainer({attachment}: {attachment: AttachmentView}) {
  const query = useAttachmentUri(attachment);
  return <ImagePreview query={query} />;
}
