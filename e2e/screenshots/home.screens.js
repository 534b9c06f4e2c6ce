import { createProduct } from '../support/api';
import { getText, openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
} from './capture';

const LONG_NAME =
  'Örnek Paslanmaz Çelik Endüstriyel Mutfak Ekipmanları Sanayi ve Ticaret Ltd. Şti.';

test('home of the demo company', async ({ page }) => {
  await openDemo(page);
  await getText(page, 'Sizi bekleyenler').waitFor();
  await captureScreen(page, 'home-admin');
  await page.mouse.move(180, 500);
  await page.mouse.wheel(0, 420);
  await captureScreen(page, 'home-due');
  await captureStates(page, 'home-inbox', 'Notifications');
  for (const loginKey of [
    'supervisor',
    'operator',
    'warehouse',
    'sales',
    'planner',
  ]) {
    await openDemo(page, loginKey);
    await page.getByRole('heading').first().waitFor();
    await captureScreen(page, `home-${loginKey}`);
  }
});

test('home of a new company', async ({ page, api }) => {
  await openApp(page, api);
  await getText(page, 'Başlarken').waitFor();
  await captureScreen(page, 'home-first-run');
  await tapControl(page, 'Ürünlerinizi ekleyin');
  await captureScreen(page, 'home-first-run-products');
  await captureRoute(page, 'home-inbox-empty', 'Notifications');

  await api.patch('/company', { name: LONG_NAME });
  await createProduct(api, { name: LONG_NAME, stock: '5', criticalLevel: '9' });
  await captureRoute(page, 'home-inbox-long', 'Notifications');
  await tapControl(page, 'Geri');
  await page.context().setOffline(true);
  await captureScreen(page, 'home-offline');
});

test('home before its response', async ({ page, api }) => {
  await page.route('**/api/home', () => {});
  await openApp(page, api);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'home-loading', { isLoading: true });
});

test('home without a response', async ({ page, api }) => {
  await page.route('**/api/home', route =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await openApp(page, api);
  await getText(page, 'Özet yüklenemedi').waitFor();
  await captureScreen(page, 'home-error');
});
