import {
  act,
  render,
  renderHook,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { scanner } from './scanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const DEVICE = { hasTorch: true };

function renderCameraHook({ device, hasPermission }) {
  const requestPermission = jest.fn(async () => hasPermission);
  useCameraPermission.mockReturnValue({ hasPermission, requestPermission });
  useCameraDevice.mockReturnValue(device);
  getDefaultCameraDevice.mockResolvedValue(device);
  return renderHook(scanner.useCamera).result;
}

function renderCameraView(props) {
  const camera = { device: DEVICE, hasTorch: true };
  render(<scanner.CameraView camera={camera} isActive {...props} />);
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

test.each([
  ['ready', { device: DEVICE, hasPermission: true }],
  ['denied', { device: DEVICE, hasPermission: false }],
  ['absent', { device: undefined, hasPermission: false }],
])('the camera is %s', async (status, phone) => {
  const result = renderCameraHook(phone);

  await waitFor(() => expect(result.current.status).toBe(status));
});

test('only frames that hold a value are reported', () => {
  const onRead = jest.fn();
  renderCameraView({ onRead });
  const { onBarcodeScanned } = useBarcodeScannerOutput.mock.lastCall[0];
  [[], [{}], [{ rawValue: 'HM-001' }]].forEach(onBarcodeScanned);

  expect(onRead.mock.calls).toEqual([['HM-001']]);
});

test('a frame with different codes is ambiguous', () => {
  const handlers = { onRead: jest.fn(), onAmbiguousRead: jest.fn() };
  renderCameraView(handlers);
  const { onBarcodeScanned } = useBarcodeScannerOutput.mock.lastCall[0];
  onBarcodeScanned([{ rawValue: 'HM-001' }, { rawValue: 'HM-002' }]);

  expect(handlers.onAmbiguousRead).toHaveBeenCalledTimes(1);
  expect(handlers.onRead).not.toHaveBeenCalled();
});

test('the torch is set only once the session runs', () => {
  renderCameraView({ isTorchOn: true });
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());
  expect(getCameraProps().torchMode).toBe('on');
});

test('the camera stops while the app is in the background', () => {
  renderCameraView();
  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(getCameraProps().isActive).toBe(false);
});
