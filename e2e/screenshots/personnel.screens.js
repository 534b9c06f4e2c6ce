import { openApp, tap } from '../support/app';
import { test } from '../support/fixtures';
import { capture, captureRoute, captureStates, openDemo } from './capture';

const LONG_NAME =
  'Örnek Çok Uzun Adlı Kişi, ikinci hat lazer kesim ve abkant büküm baş operatörü 1';

test('personnel of the demo company', async ({ page }) => {
  await openDemo(page, 'planner');
  await captureStates(page, 'personnel-plan', 'Personnel');
  await tap(page, /^Örnek Kişi 1, .* Pazartesi/);
  await capture(page, 'personnel-day');
  await tap(page, 'Kapat');
  await tap(page, /^Örnek Kişi 1 Lazer/);
  await capture(page, 'personnel-person-menu');
  await tap(page, 'Haftayı temizle');
  await capture(page, 'personnel-clear');
  await tap(page, 'Vazgeç');
  await tap(page, 'Kopyala');
  await capture(page, 'personnel-copy');
  await tap(page, 'Vazgeç');
  await tap(page, 'Vardiya ata');
  await tap(page, /Örnek Kişi 4/, 'checkbox');
  await tap(page, 'Sabah 08–16', 'radio');
  await capture(page, 'personnel-assign');
  await tap(page, '5 vardiya ata');
  await capture(page, 'personnel-assign-overlap');
});

test('personnel lists and forms', async ({ page }) => {
  await openDemo(page, 'planner');
  await tap(page, 'Personel');
  await tap(page, 'Personel', 'tab');
  await capture(page, 'personnel-persons');
  await tap(page, /Örnek Kişi 1/);
  await capture(page, 'personnel-person-form');
  await tap(page, 'Geri');
  await tap(page, 'Vardiyalar', 'tab');
  await capture(page, 'personnel-templates');
  await tap(page, /Akşam/);
  await capture(page, 'personnel-template-form');
});

test('personnel of a new company', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'personnel-empty', 'Personnel');

  await api.post('/persons', { name: LONG_NAME, role: LONG_NAME });
  for (const [name, start, end] of [
    ['Gündüz', '08:30', '18:00'],
    ['Gece', '22:00', '06:00'],
    ['Fazla mesai', '17:00', '21:00'],
  ]) {
    await api.post('/shift-templates', { name, start, end });
  }
  await openApp(page, api);
  await tap(page, 'Personel');
  for (const name of [/^Gündüz/, /^Gece/, /^Fazla mesai/]) {
    await tap(page, /^Örnek Çok .* Salı/);
    await tap(page, name);
  }
  await capture(page, 'personnel-day-overlap');
  await tap(page, 'Kapat');
  await tap(page, 'Sonraki hafta');
  await tap(page, /^Örnek Çok .* Salı/);
  await tap(page, /^Fazla mesai/);
  await tap(page, 'Kopyala');
  await tap(page, 'Önceki haftadan', 'radio');
  await tap(page.getByRole('dialog'), 'Kopyala');
  await capture(page, 'personnel-copy-result');
  await tap(page, 'Tamam');
  await capture(page, 'personnel-plan-long');
});
