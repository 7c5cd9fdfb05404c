import {types} from '@react-native-documents/picker';
import type {PickResult} from '../../attachments';
import {copyToCache, openDocumentPicker} from '../documents';
import {inspectFile} from './inspectFile';

/** Picks one PDF, because the system picker cannot limit a multiple selection. */
export async function pickDocument(): Promise<PickResult> {
  const document = await openDocumentPicker({type: [types.pdf]});
  if (document === null) {
    return {status: 'cancelled'};
  }
  const uri = await copyToCache({uri: document.uri, fileName: 'document.pdf'});
  const file = {...(await inspectFile(uri)), imageSize: null};
  return {status: 'picked', files: [file]};
}
