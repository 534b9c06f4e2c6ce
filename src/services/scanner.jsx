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

/**
 * Fills its parent with the preview. Each frame with one code calls onRead(value).
 * A frame with different codes calls onAmbiguousRead, since a guess could open the wrong record.
 */
function CameraView({
  camera,
  isActive,
  isTorchOn,
  onRead,
  onAmbiguousRead,
  onError,
}) {
  const isInForeground = useIsInForeground();
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const values = barcodes.map(barcode => barcode.rawValue).filter(Boolean);
      if (new Set(values).size > 1) {
        onAmbiguousRead();
      } else if (values.length > 0) {
        onRead(values[0]);
      }
    },
    onError,
  });
  // Any torchMode fails on a stopped session or without a torch, so none is set until it is needed.
  const [isTorchUsed, setIsTorchUsed] = useState(false);
  if (isTorchOn && !isTorchUsed) {
    setIsTorchUsed(true);
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={camera.device}
      outputs={[output]}
      isActive={isActive && isInForeground}
      torchMode={isTorchUsed && isRunning ? torchMode : undefined}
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
