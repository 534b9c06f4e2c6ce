// Request and row counts. Timings are in benchmarks/.
import { createProduct } from './support/api';
import { getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';

const STOCK_LIST = /\/api\/stock(\?|$)/;
const MAX_MOUNTED_ROW_COUNT = 100;

function withholdResponses(page, url) {
  return page.route(url, () => {});
}

test('Home needs only the profile and its summary', async ({ page, api }) => {
  await createProduct(api, { stock: '5', criticalLevel: '9' });
  await withholdResponses(page, /\/api\/(?!(me|home|health)$)/);
  await openApp(page, api);

  await expect(
    page.getByRole('button', { name: 'Kritik stok: 1' }),
  ).toBeVisible();
});

test('a visited screen shows its data before any response', async ({
  page,
  api,
}) => {
  await createProduct(api, { stock: '186.5' });
  await openApp(page, api);
  await tapControl(page, 'Stok');
  await getText(page, '186,5 kg').waitFor();
  await tapControl(page, 'Geri');
  await withholdResponses(page, '**/api/**');
  await tapControl(page, 'Stok');

  // The request's own timeout would bring the offline catalog.
  await expect(getText(page, '186,5 kg')).toBeVisible({ timeout: 5000 });
});

test('a list of 5,000 rows mounts only those near the screen', async ({
  page,
  api,
}) => {
  await createProduct(api, { stock: '1' });
  const [item] = (await api.get('/stock')).items;
  const items = Array.from({ length: 5000 }, (_, index) => ({
    ...item,
    productId: `product-${index}`,
    productName: `Sac ${index}`,
  }));
  await page.route(STOCK_LIST, route =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await openApp(page, api);
  await tapControl(page, 'Stok');
  await getText(page, 'Sac 3').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000000);
    await expect(getText(page, 'Sac 4999')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await page.getByText(/^Sac \d+$/).count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});
