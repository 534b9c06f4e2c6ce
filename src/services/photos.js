import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { MAX_PHOTO_SIDE } from '../utils/photos';
import { DeviceError } from './DeviceError';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE,
  maxHeight: MAX_PHOTO_SIDE,
  quality: 0.8,
  // iOS would otherwise hand over HEIC files, which the server does not decode.
  assetRepresentationMode: 'compatible',
};

const ERROR_CODES = {
  permission: 'camera_denied',
  camera_unavailable: 'camera_absent',
};

/** Both resolve with a list of { uri, name, type }, empty if the user cancels. */
export const photos = {
  async takePhoto() {
    await requestCameraPermission();
    return toFiles(await launchCamera(OPTIONS));
  },
  async choosePhotos(selectionLimit) {
    return toFiles(await launchImageLibrary({ ...OPTIONS, selectionLimit }));
  },
};

// Android refuses the camera intent to an app that declares CAMERA and does not hold it.
async function requestCameraPermission() {
  if (Platform.OS !== 'android') {
    return;
  }
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const result = await PermissionsAndroid.request(PERMISSIONS.CAMERA);
  if (result !== RESULTS.GRANTED) {
    throw new DeviceError('camera_denied', `CAMERA permission is ${result}`);
  }
}

function toFiles({ errorCode, errorMessage, assets = [] }) {
  if (errorCode) {
    throw new DeviceError(
      ERROR_CODES[errorCode] ?? 'photo_unavailable',
      errorMessage ?? errorCode,
    );
  }
  return assets.map(({ uri, type }) => ({
    uri,
    name: 'photo',
    type: type ?? 'image/jpeg',
  }));
}
