import { getField, getText, openApp, tap } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, api }) => {
  await openApp(page, api);
  await tap(page, 'Depolar');
  await tap(page, 'Yeni depo');
  await getField(page, 'Depo adı').fill('Boyahane');
});

test('the list shows a warehouse after it is saved', async ({ page }) => {
  await tap(page, 'Kaydet');

  await expect(page.getByRole('button', { name: 'Boyahane' })).toBeVisible();
});

test('leaving a dirty form asks for confirmation', async ({ page }) => {
  await tap(page, 'Geri');
  await expect(getText(page, 'Değişiklikler kaydedilmedi')).toBeVisible();
  await tap(page, 'Kaydetmeden çık');

  await expect(page.getByRole('button', { name: 'Ana Depo' })).toBeVisible();
});
