import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import type {Size} from '../../domain/attachments/zoom';

/** Returns null until the size is known, and for an unreadable file, which its `Image` reports. */
export function useImageSize(uri: string): Size | null {
  const [size, setSize] = useState<Size | null>(null);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({width, height}),
      () => undefined,
    );
  }, [uri]);
  return size;
}
