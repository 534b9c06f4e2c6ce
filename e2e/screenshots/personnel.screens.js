import { openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
} from './capture';

const LONG_NAME =
  'Örnek Çok Uzun Adlı Kişi, ikinci hat lazer kesim ve abkant büküm baş operatörü 1';

test('personnel of the demo company', async ({ page }) => {
  await openDemo(page, 'planner');
  await captureStates(page, 'personnel-plan', 'Personnel');
  await tapControl(page, /^Örnek Kişi 1, .* Pazartesi/);
  await captureScreen(page, 'personnel-day');
  await tapControl(page, 'Kapat');
  await tapControl(page, /^Örnek Kişi 1 Lazer/);
  await captureScreen(page, 'personnel-person-menu');
  await tapControl(page, 'Haftayı temizle');
  await captureScreen(page, 'personnel-clear');
  await tapControl(page, 'Vazgeç');
  await tapControl(page, 'Kopyala');
  await captureScreen(page, 'personnel-copy');
  await tapControl(page, 'Vazgeç');
  await tapControl(page, 'Vardiya ata');
  await tapControl(page, /Örnek Kişi 4/, 'checkbox');
  await tapControl(page, 'Sabah 08–16', 'radio');
  await captureScreen(page, 'personnel-assign');
  await tapControl(page, '5 vardiya ata');
  await captureScreen(page, 'personnel-assign-overlap');
});

test('personnel lists and forms', async ({ page }) => {
  await openDemo(page, 'planner');
  await tapControl(page, 'Personel');
  await tapControl(page, 'Personel', 'tab');
  await captureScreen(page, 'personnel-persons');
  await tapControl(page, /Örnek Kişi 1/);
  await captureScreen(page, 'personnel-person-form');
  await tapControl(page, 'Geri');
  await tapControl(page, 'Vardiyalar', 'tab');
  await captureScreen(page, 'personnel-templates');
  await tapControl(page, /Akşam/);
  await captureScreen(page, 'personnel-template-form');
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
  await tapControl(page, 'Personel');
  for (const name of [/^Gündüz/, /^Gece/, /^Fazla mesai/]) {
    await tapControl(page, /^Örnek Çok .* Salı/);
    await tapControl(page, name);
  }
  await captureScreen(page, 'personnel-day-overlap');
  await tapControl(page, 'Kapat');
  await tapControl(page, 'Sonraki hafta');
  await tapControl(page, /^Örnek Çok .* Salı/);
  await tapControl(page, /^Fazla mesai/);
  await tapControl(page, 'Kopyala');
  await tapControl(page, 'Önceki haftadan', 'radio');
  await tapControl(page.getByRole('dialog'), 'Kopyala');
  await captureScreen(page, 'personnel-copy-result');
  await tapControl(page, 'Tamam');
  await captureScreen(page, 'personnel-plan-long');
});
