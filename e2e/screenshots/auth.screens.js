import { generateEmail, signIn } from '../support/api';
import { getField, getText, openApp, tap } from '../support/app';
import { test } from '../support/fixtures';
import { capture } from './capture';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await capture(page, 'auth-sign-in');
  await getField(page, 'E-posta').fill(generateEmail());
  await tap(page, 'Kod gönder');
  await getField(page, 'Doğrulama kodu').fill('123');
  await capture(page, 'auth-code');
});

test('company setup', async ({ page }) => {
  await openApp(page, await signIn());
  await getText(page, 'Firmanızı kurun').waitFor();
  await capture(page, 'auth-company-setup');
});
