import { generateEmail, signIn } from '../support/api';
import { getField, getText, openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'auth-sign-in');
  await getField(page, 'E-posta').fill(generateEmail());
  await tapControl(page, 'Kod gönder');
  await getField(page, 'Doğrulama kodu').fill('123');
  await captureScreen(page, 'auth-code');
});

test('company setup', async ({ page }) => {
  await openApp(page, await signIn());
  await getText(page, 'Firmanızı kurun').waitFor();
  await captureScreen(page, 'auth-company-setup');
});
