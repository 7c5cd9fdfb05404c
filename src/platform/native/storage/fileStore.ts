import {copyFile, exists, readDir} from '@dr.pogodin/react-native-fs';
import type {FileStore} from '../../storage';
import {downloadFile} from './downloadFile';
import {
  convertUriToPath,
  createParentDirectory,
  getAbsolutePath,
  getFileUri,
  removeIfExists,
  replaceFile,
} from './paths';

export const fileStore: FileStore = {
  async importFile(sourceUri, destination) {
    const path = getAbsolutePath(destination);
    await createParentDirectory(path);
    await replaceFile(convertUriToPath(sourceUri), path);
  },

  async copyFile(source, destination) {
    const path = getAbsolutePath(destination);
    await createParentDirectory(path);
    await removeIfExists(path);
    await copyFile(getAbsolutePath(source), path);
  },

  async findFileUri(location) {
    return (await exists(getAbsolutePath(location)))
      ? getFileUri(location)
      : null;
  },

  async listFileNames(directory) {
    const path = getAbsolutePath(directory);
    const entries = (await exists(path)) ? await readDir(path) : [];
    return entries.filter(entry => entry.isFile()).map(({name}) => name);
  },

  removePath: location => removeIfExists(getAbsolutePath(location)),

  createUploadBody(location, mime, fileName = 'attachment') {
    const body = new FormData();
    body.append('file', {
      uri: getFileUri(location),
      name: fileName,
      type: mime,
    });
    return Promise.resolve(body);
  },

  downloadFile,
};
