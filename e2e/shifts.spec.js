import { getText, openApp, tap } from './support/app';
import { expect, test } from './support/fixtures';

const MONDAY_CELL = /^Örnek Kişi, .* Pazartesi/;

test.beforeEach(async ({ page, api }) => {
  await api.post('/persons', { name: 'Örnek Kişi' });
  await api.post('/shift-templates', {
    name: 'Sabah',
    start: '08:00',
    end: '16:00',
  });
  await api.post('/shift-templates', {
    name: 'Öğle',
    start: '12:00',
    end: '20:00',
  });
  await openApp(page, api);
  await tap(page, 'Personel');
});

test('acceptance 12: an overlapping shift shows an error', async ({
  page,
  api,
}) => {
  await tap(page, MONDAY_CELL);
  await tap(page, /^Sabah/);
  await tap(page, /^Örnek Kişi, .* Pazartesi: Sabah$/);
  await tap(page, /^Öğle/);

  await expect(
    getText(
      page.getByRole('dialog'),
      'Bu kişinin aynı saatlerde başka bir vardiyası var',
    ),
  ).toBeVisible();
  expect((await api.get('/shift-assignments')).items).toHaveLength(1);
});

test('a week assigned to everyone is copied to the next', async ({ page }) => {
  await tap(page, 'Vardiya ata');
  await tap(page, 'Tümünü seç');
  await tap(page, '10 vardiya ata');
  await expect(getText(page, '40 sa')).toHaveCount(2);
  await tap(page, 'Kopyala');
  await tap(page.getByRole('dialog'), 'Kopyala');
  await tap(page, 'Tamam');

  await expect(getText(page, 'Bu haftaya dön')).toBeVisible();
  await expect(getText(page, '40 sa')).toHaveCount(2);
});
