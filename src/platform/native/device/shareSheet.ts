import Share from 'react-native-share';
import type {ShareSheet} from '../../device';
import {getFileUri} from '../storage/paths';

export const shareSheet: ShareSheet = {
  async shareFile(location, mime) {
    await Share.open({
      url: getFileUri(location),
      type: mime,
      failOnCancel: false,
      // Android lists the viewers of only the types in the manifest's `queries`.
      showAppsToView: true,
    });
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
