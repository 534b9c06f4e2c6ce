import { openRoute } from './screenshots/capture';
import { openApp, tapControl } from './support/app';
import { choosePhoto } from './support/device';
import { expect, test } from './support/fixtures';

async function openFaultReport(page, api) {
  const machine = await api.post('/machines', { code: 'LZ-01', name: 'Lazer' });
  await openApp(page, api);
  await openRoute(page, 'FaultReport', { machine });
}

function getViewedImage(page) {
  return page.getByRole('dialog').locator('img');
}

async function getViewedWidth(page) {
  return (await getViewedImage(page).boundingBox()).width;
}

test('a photo whose upload failed is retried, saved and shown again', async ({
  page,
  api,
}) => {
  await openFaultReport(page, api);
  await page.route('**/api/media', request => request.abort(), { times: 1 });
  await choosePhoto(page);
  const upload = page.waitForResponse('**/api/media');
  await tapControl(page, 'Yeniden gönder: fotoğraf 1');
  await (await upload).finished();
  await expect(page.getByLabel('Fotoğraf gönderiliyor')).toHaveCount(0);
  await tapControl(page, 'Bildirimi gönder');
  await tapControl(page, 'Tamam');

  const { items } = await api.get('/maintenance-records');
  await openRoute(page, 'MaintenanceDetail', { id: items[0].id });
  await tapControl(page, 'Fotoğraf 1');
  await expect(getViewedImage(page)).toHaveJSProperty('naturalWidth', 600);
});

test('a pinch gesture zooms a photo', async ({ page, api }) => {
  await openFaultReport(page, api);
  await choosePhoto(page);
  await tapControl(page, 'Fotoğraf 1');
  const initialWidth = await getViewedWidth(page);

  const session = await page.context().newCDPSession(page);
  for (let spread = 20; spread <= 160; spread += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map(side => ({ x: 195 + side * spread, y: 400 })),
    });
  }

  await expect
    .poll(() => getViewedWidth(page))
    .toBeGreaterThan(initialWidth * 1.5);
});
