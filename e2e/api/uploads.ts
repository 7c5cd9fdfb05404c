const PDF_HEADER = '%PDF-1.4\n';

/** Builds a multipart body whose file has a PDF's signature and `byteCount` bytes. */
export function buildPdfUpload(byteCount = 64): FormData {
  return buildUpload(PDF_HEADER.padEnd(byteCount));
}

/** The declared type is always JPEG, because the server must go by the content. */
export function buildUpload(content: string): FormData {
  const body = new FormData();
  body.append('file', new File([content], 'receipt.jpg', {type: 'image/jpeg'}));
  return body;
}
