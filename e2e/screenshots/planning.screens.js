import { openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
  openRoute,
} from './capture';

test('suggestions', async ({ page }) => {
  const api = await openDemo(page);
  await captureStates(page, 'planning-work-orders', 'Planning');
  await tapControl(page, 'Fason', 'tab');
  await captureScreen(page, 'planning-subcontracts');
  await openRoute(page, 'Purchases');
  await tapControl(page, 'Öneriler', 'tab');
  await captureScreen(page, 'planning-purchases');
  await page
    .getByRole('button', { name: /Stokta/ })
    .first()
    .click();
  await captureScreen(page, 'planning-causes');

  const { items } = await api.get('/products?search=MM-001');
  await captureRoute(page, 'planning-projection', 'ProductDetail', {
    id: items[0].id,
  });
  await page.getByText('Brüt kâr').scrollIntoViewIfNeeded();
  await captureScreen(page, 'planning-recipe-cost');
});

test('no suggestions', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'planning-empty', 'Planning');
});
