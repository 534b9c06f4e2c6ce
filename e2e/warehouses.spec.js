import { getField, getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, api }) => {
  await openApp(page, api);
  await tapControl(page, 'Depolar');
  await tapControl(page, 'Yeni depo');
  await getField(page, 'Depo adı').fill('Boyahane');
});

test('the list shows a warehouse after it is saved', async ({ page }) => {
  await tapControl(page, 'Kaydet');

  await expect(page.getByRole('button', { name: 'Boyahane' })).toBeVisible();
});

test('leaving a dirty form asks for confirmation', async ({ page }) => {
  await tapControl(page, 'Geri');
  await expect(getText(page, 'Değişiklikler kaydedilmedi')).toBeVisible();
  await tapControl(page, 'Kaydetmeden çık');

  await expect(page.getByRole('button', { name: 'Ana Depo' })).toBeVisible();
});
