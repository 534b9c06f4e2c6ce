// Taps are counted from Home. Typing and scanning are not taps.
import { createProduct } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { scanValue } from './support/device';
import { expect, test } from './support/fixtures';
import { createMemberInRole } from './support/members';
import {
  createBodyRecipe,
  createWorkOrder,
  submitEntry,
} from './support/production';
import { createPurchase } from './support/supplyOrders';

async function openHome(page, api, roleName) {
  await openApp(page, await createMemberInRole(api, roleName));
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });
}

async function expectResult(page, text, tapCount) {
  await expect(getText(page, text).first()).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(tapCount);
}

async function scanFromHome(page, record) {
  await tapControl(page, 'QR okut');
  await scanValue(page, record.qrValue);
}

test('looking up stock takes 1 tap and a scan', async ({ page, api }) => {
  const product = await createProduct(api, { stock: '186.5' });
  await openHome(page, api, 'warehouse');
  await scanFromHome(page, product);

  await expectResult(page, '186,5 kg', 1);
});

test('recording output takes 2 taps and a scan', async ({ page, api }) => {
  const { body } = await createBodyRecipe(api);
  const { cards } = await createWorkOrder(api, body);
  await openHome(page, api, 'operator');
  await scanFromHome(page, cards[0]);
  await getField(page, 'Sağlam (adet)').fill('5');
  await tapControl(page, 'Onaya gönder');

  await expectResult(page, 'Onaya gönderildi', 2);
});

test('approving an entry takes 2 taps', async ({ page, api }) => {
  const { body } = await createBodyRecipe(api);
  const { cards } = await createWorkOrder(api, body);
  await submitEntry(api, cards[0], '5');
  await openHome(page, api, 'supervisor');
  await tapControl(page, 'Onay bekleyen: 1');
  await tapControl(page, 'Onayla');

  await expectResult(page, 'Üretim onaylandı', 2);
});

test('receiving a whole delivery takes 4 taps', async ({ page, api }) => {
  await createPurchase(api);
  await openHome(page, api, 'warehouse');
  await tapControl(page, 'Satın Alma');
  await tapControl(page, /Örnek Sac Ticaret/);
  await tapControl(page, 'Tümünü al');
  await tapControl(page, 'Teslim al');

  await expectResult(page, 'Mal kabul kaydedildi', 4);
});

test('receiving a whole delivery takes 3 taps and a scan', async ({
  page,
  api,
}) => {
  const purchase = await createPurchase(api);
  await openHome(page, api, 'warehouse');
  await scanFromHome(page, purchase);
  await tapControl(page, 'Kalanın tümünü al');
  await tapControl(page, 'Teslim al');

  await expectResult(page, 'Mal kabul kaydedildi', 3);
});

test('reporting a fault takes 3 taps and a scan', async ({ page, api }) => {
  const machine = await api.post('/machines', {
    code: 'AB-02',
    name: 'Abkant Pres',
  });
  await openHome(page, api, 'operator');
  await scanFromHome(page, machine);
  await tapControl(page, 'Arıza bildir');
  await getField(page, 'Sorun nedir?').fill('Hidrolik yağ kaçağı');
  await tapControl(page, 'Bildirimi gönder');

  await expectResult(page, 'Arıza bildirildi', 3);
});
