import { getText, openApp, tapControl } from './support/app';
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
  await tapControl(page, 'Personel');
});

test('acceptance 12: an overlapping shift shows an error', async ({
  page,
  api,
}) => {
  await tapControl(page, MONDAY_CELL);
  await tapControl(page, /^Sabah/);
  await tapControl(page, /^Örnek Kişi, .* Pazartesi: Sabah$/);
  await tapControl(page, /^Öğle/);

  await expect(
    getText(
      page.getByRole('dialog'),
      'Bu kişinin aynı saatlerde başka bir vardiyası var',
    ),
  ).toBeVisible();
  expect((await api.get('/shift-assignments')).items).toHaveLength(1);
});

test('a week assigned to everyone is copied to the next', async ({ page }) => {
  await tapControl(page, 'Vardiya ata');
  await tapControl(page, 'Tümünü seç');
  await tapControl(page, '10 vardiya ata');
  await expect(getText(page, '40 sa')).toHaveCount(2);
  await tapControl(page, 'Kopyala');
  await tapControl(page.getByRole('dialog'), 'Kopyala');
  await tapControl(page, 'Tamam');

  await expect(getText(page, 'Bu haftaya dön')).toBeVisible();
  await expect(getText(page, '40 sa')).toHaveCount(2);
});
