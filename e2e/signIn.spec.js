import { readCode, waitForMail } from '../dev/signInByMail';
import { generateEmail } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';

async function requestCode(page) {
  const email = generateEmail();
  await openApp(page);
  await getField(page, 'E-posta').fill(email);
  await tapControl(page, 'Kod gönder');
  return readCode(await waitForMail(process.env.PREVIEW_URL, email));
}

test('a first sign-in leads through company setup to Home', async ({
  page,
}) => {
  const code = await requestCode(page);
  await getField(page, 'Doğrulama kodu').fill(code);
  await getField(page, 'Adınız soyadınız').fill('Örnek Yönetici');
  await getField(page, 'Firma adı').fill('Örnek Atölye');
  await tapControl(page, 'Firmayı oluştur');

  await expect(getText(page, 'Örnek Atölye')).toBeVisible();
});

test('a wrong code shows a message beside the field', async ({ page }) => {
  const code = await requestCode(page);
  const wrongCode = code === '000000' ? '111111' : '000000';
  await getField(page, 'Doğrulama kodu').fill(wrongCode);

  await expect(
    getText(page, 'Kod hatalı ya da süresi dolmuş').first(),
  ).toBeVisible();
});
