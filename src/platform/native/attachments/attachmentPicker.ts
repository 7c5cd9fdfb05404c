import {openSettings} from 'react-native-permissions';
import type {AttachmentPicker} from '../../attachments';
import {logger} from '../logger';
import {pickDocument} from './pickDocument';
import {pickPhotos, takePhoto} from './pickImages';

const PICKERS_BY_SOURCE = {
  camera: takePhoto,
  photo_library: pickPhotos,
  document: pickDocument,
};

export const attachmentPicker: AttachmentPicker = {
  async pickFiles(source, maxCount) {
    try {
      return await PICKERS_BY_SOURCE[source](maxCount);
    } catch (error) {
      logger.logError('pickFiles failed', error);
      return {status: 'failed'};
    }
  },
  openSystemSettings: () => openSettings('application'),
};
