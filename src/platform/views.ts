/** A modal picker that is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  date: string;
  minimumDate: string;
  maximumDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export type UnreadableReason = 'protected' | 'damaged';

/** Fills its parent with a local PDF file. */
export interface PdfViewerProps {
  uri: string;
  onZoomChange: (isZoomed: boolean) => void;
  onError: (reason: UnreadableReason) => void;
}

/** Fills its parent with the page at `url`. A mail link opens the mail app; other links do nothing. */
export interface WebPageProps {
  url: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
}
