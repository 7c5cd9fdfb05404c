/** A modal picker that is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  date: string;
  minimumDate: string;
  maximumDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** Fills its parent with a local PDF file. */
export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

/** Fills its parent with the page at `url`, and navigates nowhere else. */
export interface WebPageProps {
  url: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
}
