import { createProduct } from '../support/api';
import { getText, openApp, tapControl } from '../support/app';
import {
  FAKE_CAMERA,
  showImageToCamera,
  showQrCodeToCamera,
} from '../support/camera';
import { scanValue } from '../support/device';
import { test } from '../support/fixtures';
import { captureScreen, captureRoute, openRoute } from './capture';

test.use(FAKE_CAMERA);

test('scanner', async ({ page, api }) => {
  await showImageToCamera(page, null);
  await openApp(page, api);
  await captureRoute(page, 'scan-camera', 'Scan');
  await tapControl(page, 'Feneri aç');
  await tapControl(page, 'Kodu elle gir');
  await page.context().setOffline(true);
  await scanValue(page, 'HM-001');
  await captureScreen(page, 'scan-offline');
  await page.context().setOffline(false);

  await showQrCodeToCamera(page, 'https://example.com/menu');
  await openApp(page, api);
  await openRoute(page, 'Scan');
  await getText(page, 'Bilinmeyen kod').waitFor();
  await captureScreen(page, 'scan-unknown');
});

test('scanner without camera permission', async ({ page, api }) => {
  await page.context().clearPermissions();
  await openApp(page, api);
  await openRoute(page, 'Scan');
  await page.getByText(/^Kamera (izni kapalı|bulunamadı)$/).waitFor();
  await captureScreen(page, 'scan-no-camera');
});

test('scanning into a form, and the QR sheet', async ({ page, api }) => {
  const product = await createProduct(api, {
    name: 'Paslanmaz Çelik Sac 304 Kalite 2 mm 1250×2500 Tek Yüzü Folyolu Fırçalanmış Levha',
  });
  await api.patch(`/products/${product.id}`, { active: false });
  await showQrCodeToCamera(page, product.qrValue);
  await openApp(page, api);
  await captureRoute(page, 'scan-line-editor', 'StockAdjustment');
  await tapControl(page, 'QR okutarak ekle');
  await getText(page, 'Bu ürün pasif, seçilemez').waitFor();
  await captureScreen(page, 'scan-refused-product');

  await openRoute(page, 'ProductDetail', { id: product.id });
  await tapControl(page, 'QR kodu paylaş');
  await captureScreen(page, 'scan-qr-sheet');
});
