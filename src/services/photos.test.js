import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test('a photo is taken at no more than 1600 pixels', async () => {
  const asset = { uri: 'file:///a.jpg', type: 'image/jpeg' };
  launchCamera.mockResolvedValue({ assets: [asset] });

  expect(await photos.takePhoto()).toEqual([{ ...asset, name: 'photo' }]);
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600 }),
  );
});

test('the gallery is limited to the given number of photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });
  await photos.choosePhotos(3);

  expect(launchImageLibrary.mock.calls[0][0].selectionLimit).toBe(3);
});

test('cancelling gives no photo', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await photos.takePhoto()).toEqual([]);
});

test.each([
  ['permission', 'camera_denied'],
  ['camera_unavailable', 'camera_absent'],
  ['others', 'photo_unavailable'],
])('the error code %s becomes %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(photos.takePhoto()).rejects.toMatchObject({ code });
});

test('Android does not open the camera without its permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  await expect(photos.takePhoto()).rejects.toMatchObject({
    code: 'camera_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});
