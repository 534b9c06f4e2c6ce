import { getField, tap } from '../support/app';
import { test } from '../support/fixtures';
import { capture, captureStates, openDemo } from './capture';

test('warehouses', async ({ page }) => {
  await openDemo(page);
  await captureStates(page, 'warehouses-list', 'Warehouses');
  await tap(page, 'Mamul Deposu');
  await getField(page, 'Depo adı').fill('Ana Depo');
  await tap(page, 'Kaydet');
  await capture(page, 'warehouses-form-error');
  await tap(page, 'İletiyi gizle');
  await tap(page, 'Geri');
  await capture(page, 'warehouses-discard');
});
