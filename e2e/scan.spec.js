import { createProduct } from './support/api';
import { getText, openApp, tapControl } from './support/app';
import {
  FAKE_CAMERA,
  showImageToCamera,
  showQrCodeToCamera,
} from './support/camera';
import { takeDownload } from './support/device';
import { expect, test } from './support/fixtures';

test.use(FAKE_CAMERA);

function getProductHeading(page) {
  return page.getByRole('heading', { name: 'DKP Sac', exact: true });
}

test("acceptance 9: a product's shared QR image opens its detail", async ({
  page,
  api,
}) => {
  await createProduct(api);
  await openApp(page, api);
  await tapControl(page, 'Ürünler');
  await tapControl(page, /DKP Sac/);
  await tapControl(page, 'QR kodu paylaş');
  const image = await takeDownload(page, () =>
    tapControl(page, 'Görseli paylaş'),
  );

  await showImageToCamera(page, image.content);
  await openApp(page, api);
  await tapControl(page, 'QR okut');

  await expect(getProductHeading(page)).toBeVisible();
});

test('acceptance 9: a foreign QR code is unknown', async ({ page, api }) => {
  await showQrCodeToCamera(page, 'https://example.com/menu');
  await openApp(page, api);
  await tapControl(page, 'QR okut');

  await expect(getText(page, 'Bilinmeyen kod')).toBeVisible();
});

test('a code held in view opens one screen, and scanning resumes on return', async ({
  page,
  api,
}) => {
  await showQrCodeToCamera(page, (await createProduct(api)).qrValue);
  await openApp(page, api);
  await tapControl(page, 'QR okut');
  await expect(getProductHeading(page)).toBeVisible();

  await tapControl(page, 'Geri');
  await expect(getText(page, 'QR kodu çerçeveye getirin')).toBeVisible();
  await expect(getProductHeading(page)).toBeVisible();
});
