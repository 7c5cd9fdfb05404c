import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {FileLocation} from '../../storage';

export function getAbsolutePath({area, path}: FileLocation): string {
  const root = area === 'cache' ? CachesDirectoryPath : DocumentDirectoryPath;
  return `${root}/ledgerline/${path}`;
}

export function getFileUri(location: FileLocation): string {
  const segments = getAbsolutePath(location).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

/** react-native-fs strips the scheme of a URI, but does not decode it. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Files are excluded from backups, as is the outbox that refers to them. */
export function createParentDirectory(path: string): Promise<void> {
  return mkdir(path.slice(0, path.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export async function removeIfExists(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

/** On iOS, `moveFile` fails if the destination exists. */
export async function replaceFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  await removeIfExists(destinationPath);
  await moveFile(sourcePath, destinationPath);
}
