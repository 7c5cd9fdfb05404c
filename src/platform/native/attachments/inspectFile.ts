import {read, stat} from '@dr.pogodin/react-native-fs';
import {
  detectMime,
  MAX_SIGNATURE_BYTES,
} from '../../../domain/attachments/pickedFiles';
import type {PickedFile} from '../../attachments';
import {convertUriToPath} from '../storage/paths';

/**
 * Reads the type and size from the file itself. The pickers derive the type from its name, which
 * on Android stays `.heic` or `.webp` after a conversion to JPEG.
 */
export async function inspectFile(
  uri: string,
): Promise<Omit<PickedFile, 'imageSize'>> {
  const path = convertUriToPath(uri);
  const {size} = await stat(path);
  // Android's `read` rejects for an empty file. The `ascii` encoding keeps all eight bits.
  const text =
    size === 0 ? '' : await read(path, MAX_SIGNATURE_BYTES, 0, 'ascii');
  const header = Uint8Array.from(text, character => character.charCodeAt(0));
  return {uri, mime: detectMime(header), bytes: size};
}
