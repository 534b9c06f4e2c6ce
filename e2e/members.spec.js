import { readCode, waitForMail } from '../dev/signInByMail';
import { createProduct, generateEmail } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { createMember } from './support/members';

test('acceptance 1: a member invited with only stock sees only Stock and Scan', async ({
  page,
  secondPage,
  api,
}) => {
  const email = generateEmail();
  await openApp(page, api);
  await tapControl(page, 'Profil');
  await tapControl(page, /^Kullanıcılar/);
  await tapControl(page, 'Davet et');
  await getField(page, 'E-posta').fill(email);
  await tapControl(page, 'Stok', 'checkbox');
  await tapControl(page, 'Daveti gönder');
  const inviteMail = await waitForMail(process.env.PREVIEW_URL, email);
  expect(inviteMail.text).toContain('Örnek Metal');

  await openApp(secondPage);
  await getField(secondPage, 'E-posta').fill(email);
  await tapControl(secondPage, 'Kod gönder');
  const codeMail = await waitForMail(process.env.PREVIEW_URL, email, 1);
  await getField(secondPage, 'Doğrulama kodu').fill(readCode(codeMail));
  await getField(secondPage, 'Adınız soyadınız').fill('Örnek Depocu');
  await tapControl(secondPage, 'Katıl');

  await expect(secondPage.getByRole('button')).toHaveText([
    '', // The bell.
    'ÖD',
    'Örnek Metal',
    /Kritik stok$/,
    'Stok',
    'QR okut',
  ]);
});

test("switching company shows that company's records", async ({
  page,
  api,
}) => {
  await openApp(page, api);
  await tapControl(page, 'Firma: Örnek Metal');
  await tapControl(page, 'Yeni firma kur');
  await getField(page, 'Firma adı').fill('Örnek Plastik');
  await getField(page, 'İlk deponuz').fill('Kalıphane');
  await tapControl(page, 'Firmayı oluştur');
  await tapControl(page, 'Firma: Örnek Plastik');
  await tapControl(page, /^Örnek Metal/, 'radio');
  await tapControl(page, 'Depolar');

  await expect(getText(page, 'Ana Depo')).toBeVisible();
  await expect(getText(page, 'Kalıphane')).toBeHidden();
});

test('a notification arrives live and opens its record', async ({
  page,
  api,
}) => {
  const product = await createProduct(api, { stock: '25' });
  await openApp(page, await createMember(api, { modules: ['stock'] }));
  await expect(
    page.getByRole('button', { name: 'Kritik stok: 0' }),
  ).toBeVisible();
  await api.patch(`/products/${product.id}`, { criticalLevel: '30' });
  await tapControl(page, 'Bildirimler: 1 okunmamış');
  await tapControl(page, /DKP Sac/);

  await expect(getText(page, 'Toplam stok')).toBeVisible();
});

test('deleting the account leaves nothing on the phone', async ({
  page,
  api,
}) => {
  await openApp(page, await createMember(api, { modules: ['stock'] }));
  await tapControl(page, 'Profil');
  await tapControl(page, 'Hesabımı sil');
  await tapControl(page, 'Anladım, hesabım silinsin', 'switch');
  await tapControl(page, 'Hesabımı sil');

  await expect(getText(page, 'Giriş yapın')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => ({ ...localStorage })))
    .toEqual({ session: '{"profile":null,"companyId":null}' });
});

test('a pressed system notification opens its record in its own company', async ({
  page,
  api,
}) => {
  const product = await createProduct(api, { stock: '25' });
  const { id: companyId } = await api.get('/company');
  await api.post('/companies', {
    name: 'Örnek Plastik',
    warehouseName: 'Kalıphane',
  });
  await page.addInitScript(recordSystemNotifications);
  await openApp(page, api);
  await getText(page, 'Örnek Metal').waitFor();
  await page.evaluate(message => window.emitPushMessage(message), {
    companyId,
    refType: 'product',
    refId: product.id,
  });
  await tapControl(page, 'Firma: Örnek Metal');
  await tapControl(page, /^Örnek Plastik/, 'radio');
  await expect(getText(page, 'Örnek Plastik')).toBeVisible();
  await page.evaluate(() => window.lastNotification.onclick());

  await expect(getText(page, 'Toplam stok')).toBeVisible();
});

/** Runs in the page: Playwright cannot press the browser's own notifications. */
function recordSystemNotifications() {
  window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor() {
      window.lastNotification = this;
    }
  };
}
