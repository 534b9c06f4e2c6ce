import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const FRAME_INTERVAL_MS = 150;
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function useCamera() {
  const [camera, setCamera] = useState({ status: 'pending' });
  useEffect(() => {
    const request = navigator.mediaDevices.getUserMedia({ video: true });
    request.then(
      stream => setCamera({ status: 'ready', hasTorch: true, stream }),
      ({ name }) =>
        setCamera({ status: name === 'NotAllowedError' ? 'denied' : 'absent' }),
    );
    return () => {
      request.then(stopStream, () => {});
    };
  }, []);
  return camera;
}

function stopStream(stream) {
  stream.getTracks().forEach(track => track.stop());
}

/** Decodes the webcam with jsQR. The torch only brightens the picture. */
function CameraView({ camera, isActive, isTorchOn, onRead }) {
  const video = useRef(null);
  const readFrame = useEffectEvent(() => {
    const value = isActive && decodeFrame(video.current);
    if (value) {
      onRead(value);
    }
  });
  useEffect(() => {
    video.current.srcObject = camera.stream;
    const timer = setInterval(() => readFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [camera.stream]);

  const filter = isTorchOn ? 'brightness(1.3)' : 'none';
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ ...VIDEO_STYLE, filter }}
    />
  );
}

function decodeFrame(video) {
  const { videoWidth: width, videoHeight: height } = video;
  if (!width) {
    return null;
  }
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(video, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

export const scanner = {
  useCamera,
  CameraView,
  openSettings: () => window.location.reload(),
  vibrate: () => {},
};
