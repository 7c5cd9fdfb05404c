import {
  AttachmentPage,
  type PageState,
} from '../../components/attachments/AttachmentPage';
import {FailureSheet} from '../../components/sheets/AlertSheet';
import {
  PDF_MIME,
  type AttachmentView,
} from '../../domain/attachments/attachments';
import {useAttachmentUri} from '../../hooks/attachments/useAttachmentUri';
import {useAppDispatch} from '../../hooks/useAppStore';
import {usePlatform} from '../../hooks/usePlatform';
import {useSubmission} from '../../hooks/useSubmission';
import type {AppRouteProps} from '../../navigation/routes';
import {AttachmentViewerScreen} from '../../screens/attachments/AttachmentViewerScreen';
import {shareAttachment} from '../../store/attachments/shareAttachment';

export function AttachmentViewerContainer({
  navigation,
  route,
}: AppRouteProps<'AttachmentViewer'>) {
  return (
    <AttachmentViewerScreen
      {...route.params}
      renderPage={(attachment, pageState) => (
        <AttachmentPageContainer attachment={attachment} {...pageState} />
      )}
      onClose={() => navigation.goBack()}
    />
  );
}

function AttachmentPageContainer({
  attachment,
  ...pageState
}: PageState & {attachment: AttachmentView}) {
  const {PdfViewer} = usePlatform();
  const dispatch = useAppDispatch();
  const {submitRequest, failure} = useSubmission();
  const uriQuery = useAttachmentUri(attachment);
  return (
    <>
      <AttachmentPage
        // The file moves when its upload completes, which must clear an error for the old location.
        key={uriQuery.data}
        uriQuery={uriQuery}
        isPdf={attachment.mime === PDF_MIME}
        PdfViewer={PdfViewer}
        onOpenElsewhere={() =>
          submitRequest(() => dispatch(shareAttachment(attachment)))
        }
        {...pageState}
      />
      <FailureSheet failure={failure} />
    </>
  );
}
