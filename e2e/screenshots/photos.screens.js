import { openApp, tapControl } from '../support/app';
import { choosePhoto } from '../support/device';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureRoute, openRoute } from './capture';

test('photo field and viewer', async ({ page, api }) => {
  await openApp(page, api);
  await openRoute(page, 'FaultReport');
  await choosePhoto(page);
  await choosePhoto(page);
  await page.route('**/api/media', request => request.abort());
  await choosePhoto(page);
  await page.getByText(/fotoğrafa dokunun/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'photos-failed-upload');

  await tapControl(page, 'Fotoğraf 1');
  await captureScreen(page, 'photos-viewer');
  await page.mouse.dblclick(120, 280, { delay: 40 });
  await captureScreen(page, 'photos-viewer-zoomed');
});

test('crash screen', async ({ browser, api }) => {
  // A context without the console check, since React logs the caught error.
  const page = await (await browser.newContext()).newPage();
  await openApp(page, api);
  await page.route('**/api/warehouses*', request =>
    request.fulfill({ json: { items: [{ id: 1, name: {} }] } }),
  );
  await captureRoute(page, 'crash', 'Warehouses');
  await expect(page.getByText('Bu ekran açılamadı')).toBeVisible();
});
