import {
  ImagePreview,
  PdfPreview,
} from '../../components/attachments/AttachmentPreview';
import {
  PDF_MIME,
  type AttachmentSize,
  type AttachmentView,
} from '../../domain/attachments/attachments';
import {useAttachmentUri} from '../../hooks/attachments/useAttachmentUri';

interface AttachmentPreviewContainerProps {
  attachment: AttachmentView;
  size: AttachmentSize;
}

/** Fills its parent with the attachment's image, or with an icon for a PDF. */
export function AttachmentPreviewContainer(
  props: AttachmentPreviewContainerProps,
) {
  return props.attachment.mime === PDF_MIME ? (
    <PdfPreview />
  ) : (
    <ImagePreviewContainer {...props} />
  );
}

function ImagePreviewContainer({
  attachment,
  size,
}: AttachmentPreviewContainerProps) {
  const query = useAttachmentUri(attachment, size);
  return (
    <ImagePreview
      query={query}
      resizeMode={size === 'original' ? 'contain' : 'cover'}
    />
  );
}
