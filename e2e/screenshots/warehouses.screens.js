import { getField, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen, captureStates, openDemo } from './capture';

test('warehouses', async ({ page }) => {
  await openDemo(page);
  await captureStates(page, 'warehouses-list', 'Warehouses');
  await tapControl(page, 'Mamul Deposu');
  await getField(page, 'Depo adı').fill('Ana Depo');
  await tapControl(page, 'Kaydet');
  await captureScreen(page, 'warehouses-form-error');
  await tapControl(page, 'İletiyi gizle');
  await tapControl(page, 'Geri');
  await captureScreen(page, 'warehouses-discard');
});
