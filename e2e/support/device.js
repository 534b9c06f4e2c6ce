// Drives the stand-ins for the phone's camera, pickers and share sheet.
import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getField, tapControl } from './app';

/** Taps the button buttonName, and answers its file chooser with { name, mimeType, buffer }. */
export async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent('filechooser');
  await tapControl(page, buttonName);
  await (await chooser).setFiles(file);
}

/** Adds a picture of a dispatch note to the PhotoField on screen, and waits for its upload. */
export async function choosePhoto(page) {
  const dataUrl = await page.evaluate(drawDispatchNote);
  const upload = page.waitForEvent('request', request =>
    request.url().endsWith('/api/media'),
  );
  await chooseFile(page, 'Galeriden seç', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  });
  await (await upload).response();
  await expect(page.getByLabel('Fotoğraf gönderiliyor')).toHaveCount(0);
}

function drawDispatchNote() {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: 600, height: 800 });
  const context = canvas.getContext('2d');
  context.fillStyle = '#8a96a3';
  context.fillRect(0, 0, 600, 800);
  context.rotate(-0.05);
  context.fillStyle = '#fbfaf6';
  context.fillRect(60, 110, 440, 620);
  context.fillStyle = '#233e55';
  context.font = 'bold 36px sans-serif';
  context.fillText('SEVK İRSALİYESİ', 100, 190);
  for (let y = 250; y < 680; y += 52) {
    context.fillRect(100, y, 360, 3);
  }
  return canvas.toDataURL('image/jpeg');
}

/** Enters a QR value or a code in the open scanner, which has no camera in a test. */
export async function scanValue(page, value) {
  const field = getField(page, 'Kod veya belge no');
  await field.fill(value);
  await field.press('Enter');
}

/** Runs action, and returns the file that it shares as { name, content }. */
export async function takeDownload(page, action) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    action(),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}
