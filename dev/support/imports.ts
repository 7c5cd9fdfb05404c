import type {ImportKind, ImportPreview} from '../../src/types/api.generated';
import type {FilePayload, UserClient} from './userClient';

export function createCsvFile(name: string, lines: string[]): FilePayload {
  return {name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n'))};
}

export function uploadImportFile(
  admin: UserClient,
  kind: ImportKind,
  file: FilePayload,
): Promise<ImportPreview> {
  return admin.uploadFile(`/imports?kind=${kind}`, file);
}
