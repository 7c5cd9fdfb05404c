import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {
  MAX_IMAGE_EDGE_PIXELS,
  type PickedFile,
  type PickResult,
} from '../../attachments';
import {inspectFile} from './inspectFile';

/** A quality below 1 makes the picker re-encode every image, which converts HEIC and drops GPS data. */
const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_EDGE_PIXELS,
  maxHeight: MAX_IMAGE_EDGE_PIXELS,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

async function convertAsset({
  uri,
  fileSize,
  width,
  height,
}: Asset): Promise<PickedFile> {
  // iOS reports a photo that it could not download from iCloud as an empty asset.
  if (!uri || !fileSize || !width || !height) {
    throw new Error('The picked asset lacks its uri, size or dimensions');
  }
  return {...(await inspectFile(uri)), imageSize: {width, height}};
}

async function convertResponse(
  response: ImagePickerResponse,
): Promise<PickResult> {
  if (response.didCancel) {
    return {status: 'cancelled'};
  }
  switch (response.errorCode) {
    case undefined:
      return {
        status: 'picked',
        files: await Promise.all((response.assets ?? []).map(convertAsset)),
      };
    case 'camera_unavailable':
      return {status: 'unavailable'};
    case 'permission':
      return {status: 'permission_denied'};
    case 'others':
      throw new Error(
        `The image picker failed: ${String(response.errorMessage)}`,
      );
  }
}

export async function takePhoto(): Promise<PickResult> {
  // The image picker neither requests this permission nor reports its denial.
  const permission = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (permission === RESULTS.UNAVAILABLE) {
    return {status: 'unavailable'};
  }
  if (permission !== RESULTS.GRANTED) {
    return {status: 'permission_denied'};
  }
  return convertResponse(
    await launchCamera({...IMAGE_OPTIONS, presentationStyle: 'fullScreen'}),
  );
}

/** The system photo picker needs no permission. */
export async function pickPhotos(maxCount: number): Promise<PickResult> {
  return convertResponse(
    await launchImageLibrary({...IMAGE_OPTIONS, selectionLimit: maxCount}),
  );
}
