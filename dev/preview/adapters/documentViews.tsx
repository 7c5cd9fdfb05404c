import {useEffect, useEffectEvent, useState} from 'react';
import type {PdfViewerProps, WebPageProps} from '../../../src/platform/views';

const FRAME_STYLE = {flex: 1, width: '100%', border: 0};

/** Inspects the file's trailer itself, because an iframe does not report an unreadable PDF. */
export function PdfViewer({uri, onError}: PdfViewerProps) {
  const inspectContent = useEffectEvent((content: string) => {
    if (content.includes('/Encrypt')) {
      onError('protected');
    } else if (!content.includes('%%EOF')) {
      onError('damaged');
    }
  });
  useEffect(() => {
    void fetchText(uri).then(content => inspectContent(content));
  }, [uri]);

  return (
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      style={FRAME_STYLE}
    />
  );
}

async function fetchText(url: string, signal?: AbortSignal): Promise<string> {
  const response = await fetch(url, {signal});
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  return response.text();
}

/** Fetches the page itself, because an iframe does not report a failed load. */
export function WebPage({url, title, onLoad, onError}: WebPageProps) {
  const [html, setHtml] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    fetchText(url, controller.signal).then(setHtml, () => {
      if (!controller.signal.aborted) {
        reportError();
      }
    });
    return () => controller.abort();
  }, [url]);

  if (html === null) {
    return null;
  }
  return (
    <iframe
      title={title}
      sandbox="allow-top-navigation-to-custom-protocols"
      srcDoc={html}
      onLoad={onLoad}
      style={FRAME_STYLE}
    />
  );
}
