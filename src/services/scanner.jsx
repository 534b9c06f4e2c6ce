import { useEffect, useState } from 'react';
import { AppState, Linking, StyleSheet, Vibration } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A constant, because a new array would rebuild the camera session on every render.
const BARCODE_FORMATS = ['qr-code'];
const MAIN_LENS = { physicalDevices: ['wide-angle'] };
const VIBRATION_MS = 40;

/** Returns { status, hasTorch }; status is "pending", "ready", "denied" or "absent". */
function useCamera() {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back', MAIN_LENS);
  const [statusWithoutCamera, setStatusWithoutCamera] = useState('pending');

  // useCameraDevice returns undefined both while it loads and without a camera.
  useEffect(() => {
    async function requestAccess() {
      if (!(await getDefaultCameraDevice('back'))) {
        return 'absent';
      }
      return (await requestPermission()) ? 'pending' : 'denied';
    }
    requestAccess().then(setStatusWithoutCamera, () =>
      setStatusWithoutCamera('absent'),
    );
  }, [requestPermission]);

  return hasPermission && device
    ? { status: 'ready', hasTorch: device.hasTorch, device }
    : { status: statusWithoutCamera, hasTorch: false };
}

/** Fills its parent with the preview, and calls onRead(value) for every frame that holds a code. */
function CameraView({ camera, isActive, isTorchOn, onRead, onError }) {
  const isInForeground = useIsInForeground();
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const value = barcodes[0]?.rawValue;
      if (value) {
        onRead(value);
      }
    },
    onError,
  });
  // Setting the torch fails on a stopped session, and on a camera without one.
  const canSetTorch = camera.hasTorch && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={camera.device}
      outputs={[output]}
      isActive={isActive && isInForeground}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function useIsInForeground() {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

export const scanner = {
  useCamera,
  CameraView,
  openSettings: () => Linking.openSettings(),
  vibrate: () => Vibration.vibrate(VIBRATION_MS),
};
