import {View} from 'react-native';
import type {
  DatePickerProps,
  PdfViewerProps,
  WebPageProps,
} from '../../../src/platform/views';

// Each fake exposes its props, so a test drives it with, for example,
// `fireEvent(screen.getByTestId('date-picker'), 'select', '2026-10-01')`.

export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

export function FakePdfViewer(props: PdfViewerProps) {
  return <View testID="pdf-viewer" {...props} />;
}

export function FakeWebPage(props: WebPageProps) {
  return <View testID="web-page" {...props} />;
}
