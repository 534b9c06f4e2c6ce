// Chromium's fake camera, which shows one JPEG file for as long as a stream is open.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import QRCode from 'qrcode';
import { findChromium } from './chromium.mjs';

// Chromium reads the file when a stream opens. Each worker process has its own.
const FRAME_PATH = path.resolve('test-results', `camera-${process.pid}.mjpeg`);

/** Options for test.use. */
export const FAKE_CAMERA = {
  permissions: ['camera'],
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${FRAME_PATH}`,
    ],
  },
};

/** Sets the frame of the scanner that opens next: png, or a blank frame if it is null. */
export async function showImageToCamera(page, png) {
  const source = png && `data:image/png;base64,${png.toString('base64')}`;
  const frame = await page.evaluate(drawFrame, source);
  mkdirSync(path.dirname(FRAME_PATH), { recursive: true });
  writeFileSync(FRAME_PATH, frame.split(',')[1], 'base64');
}

export async function showQrCodeToCamera(page, value) {
  await showImageToCamera(page, await QRCode.toBuffer(value, { scale: 8 }));
}

async function drawFrame(source) {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: 640, height: 480 });
  const context = canvas.getContext('2d');
  context.fillStyle = '#4d565e';
  context.fillRect(0, 0, 640, 480);
  if (source) {
    const image = new Image();
    image.src = source;
    await image.decode();
    context.drawImage(image, 230, 132, 180, 180);
  }
  return canvas.toDataURL('image/jpeg');
}
