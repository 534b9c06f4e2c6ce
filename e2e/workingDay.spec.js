// Each role does its main jobs while holding only that role's modules.
import { generateEmail, getStockQty } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { scanValue } from './support/device';
import { test as baseTest, expect } from './support/fixtures';
import { createMemberInRole } from './support/members';
import {
  createBodyRecipe,
  createWorkOrder,
  submitEntry,
} from './support/production';
import { createCabinet, createCustomer } from './support/sales';
import { createPurchase, createSubcontract } from './support/supplyOrders';

const test = baseTest.extend({
  /** Opens the app in a role, and fails the test if the API answers 403. */
  openAppInRole: async ({ page, api }, provide) => {
    const forbiddenUrls = [];
    page.on('response', response => {
      if (response.status() === 403) {
        forbiddenUrls.push(response.url());
      }
    });
    await provide(async roleName =>
      openApp(page, await createMemberInRole(api, roleName)),
    );
    expect(forbiddenUrls).toEqual([]);
  },
});

/** Taps each control in turn: a button's name, or [name, role]. */
async function tapEach(page, ...controls) {
  for (const control of controls) {
    await tapControl(page, ...[control].flat());
  }
}

/** Waits for the open screen's responses, then goes back until Home is shown. */
async function returnHome(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  while (!(await page.getByRole('button', { name: 'Profil' }).isVisible())) {
    await tapControl(page, 'Geri');
  }
}

async function confirmPosting(page) {
  await tapControl(page, 'Kesinleştir');
  await tapControl(page.getByRole('dialog'), 'Kesinleştir');
  await tapControl(page, 'Tamam');
}

function createMachine(api) {
  return api.post('/machines', { code: 'AB-02', name: 'Abkant Pres' });
}

test('an admin sets up a warehouse and a product, and invites a member', async ({
  page,
  api,
  openAppInRole,
}) => {
  await openAppInRole('admin');
  await tapEach(page, 'Depolar', 'Yeni depo');
  await getField(page, 'Depo adı').fill('Boyahane');
  await tapControl(page, 'Kaydet');
  await getText(page, 'Boyahane').waitFor();
  await returnHome(page);

  await tapEach(page, 'Ürünler', 'Yeni ürün');
  await getField(page, 'Ürün kodu').fill('HM-001');
  await getField(page, 'Ürün adı').fill('DKP Sac');
  await tapControl(page, 'Kaydet');
  await getText(page, 'Toplam stok').waitFor();
  await returnHome(page);

  await tapEach(page, 'Profil', /^Kullanıcılar/, 'Davet et');
  const email = generateEmail();
  await getField(page, 'E-posta').fill(email);
  await tapEach(page, ['Operatör', 'radio'], 'Daveti gönder');

  await expect(getText(page, email)).toBeVisible();
  expect((await api.get('/products')).items).toHaveLength(1);
});

test('a supervisor approves output, opens a work order and reads the report', async ({
  page,
  api,
  openAppInRole,
}) => {
  const { body } = await createBodyRecipe(api);
  const { cards } = await createWorkOrder(api, body);
  await submitEntry(api, cards[0], '5');
  await createMachine(api);
  await openAppInRole('supervisor');
  await tapEach(page, 'Onay bekleyen: 1', 'Onayla', 'Tamam');

  await tapEach(
    page,
    ['İş emirleri', 'tab'],
    'Yeni iş emri',
    'Ürün',
    /Pano Gövdesi/,
  );
  await getField(page, 'Miktar').fill('10');
  await tapControl(page, 'İş emri aç');
  await getText(page, 'Üretim gir').waitFor();
  await tapEach(page, 'Geri', ['Fabrika', 'tab'], /AB-02/);
  await returnHome(page);

  await tapEach(page, 'Raporlar', /Pano Gövdesi/);
  await returnHome(page);

  expect(await getStockQty(api, body)).toBe('5');
  expect((await api.get('/work-orders')).items).toHaveLength(2);
});

test('an operator records output on a card and reports a fault', async ({
  page,
  api,
  openAppInRole,
}) => {
  await createWorkOrder(api, (await createBodyRecipe(api)).body);
  const machine = await createMachine(api);
  await openAppInRole('operator');
  await tapEach(
    page,
    'Üretim',
    /Pano Gövdesi/,
    'Başlat',
    '+5',
    'Onaya gönder',
    'Tamam',
    /^İş emri/,
  );
  await returnHome(page);
  await tapEach(page, 'Üretim', ['Kayıtlarım', 'tab'], /5 adet sağlam/);
  await returnHome(page);

  await tapControl(page, 'QR okut');
  await scanValue(page, machine.qrValue);
  await tapEach(
    page,
    'Arıza bildir',
    ['Yağ kaçağı', 'radio'],
    'Bildirimi gönder',
  );

  await expect(getText(page, 'Arıza bildirildi')).toBeVisible();
});

test('a warehouse clerk receives, subcontracts and transfers goods', async ({
  page,
  api,
  openAppInRole,
}) => {
  await createPurchase(api);
  const { returnProduct } = await createSubcontract(api);
  await api.post('/warehouses', { name: 'Boyahane' });
  await openAppInRole('warehouse');
  await tapEach(
    page,
    'Satın Alma',
    /Örnek Sac Ticaret/,
    'Tümünü al',
    'Teslim al',
    'Tamam',
  );
  await returnHome(page);

  await tapEach(
    page,
    'Fason',
    /Örnek Toz Boya/,
    'Fasona gönder',
    'Gönder',
    'Tamam',
    'Fasondan teslim al',
  );
  await getField(page, 'Gelen (adet)').fill('50');
  await tapEach(page, 'Teslim al', 'Tamam');
  await returnHome(page);

  await tapEach(page, 'Stok', /^DKP Sac/, 'Transfer');
  await getField(page, 'Miktar: DKP Sac').fill('40');
  await tapEach(page, 'Transfer et', 'Tamam');
  await returnHome(page);
  await tapEach(page, 'Stok', ['Hareketler', 'tab']);

  await expect(
    page.getByRole('button', { name: /DKP Sac.*\+40/ }),
  ).toBeVisible();
  expect(await getStockQty(api, returnProduct)).toBe('50');
});

test('sales staff order goods, ship an order and collect its amount', async ({
  page,
  api,
  openAppInRole,
}) => {
  await api.post('/accounts', { name: 'Örnek Ticaret', kind: 'supplier' });
  const customer = await createCustomer(api);
  await createCabinet(api, { stock: '10' });
  await openAppInRole('sales');
  await tapEach(
    page,
    'Satın Alma',
    'Yeni sipariş',
    'Tedarikçi',
    /Örnek Ticaret/,
    'Ürün ekle',
    /Pano Kabini/,
  );
  await getField(page, 'Miktar').fill('20');
  await getField(page, 'Birim fiyat').fill('500');
  await tapControl(page, 'Kaydet');
  await getText(page, 'Mal kabul').waitFor();
  await returnHome(page);

  await tapEach(
    page,
    'Siparişler',
    'Yeni sipariş',
    'Müşteri',
    /Örnek Elektrik/,
    'Ürün ekle',
    /Pano Kabini/,
  );
  await getField(page, 'Miktar').fill('4');
  await tapEach(page, 'Kaydet', 'Sevk et');
  await confirmPosting(page);

  await tapEach(page, [/Örnek Elektrik/, 'link'], 'Tahsilat gir');
  await getField(page, 'Tutar').fill('1000');
  await tapEach(page, 'Kaydet', 'Tamam');

  expect((await api.get(`/accounts/${customer.id}`)).balance).toBe('2000.00');
});

test('a shift planner adds a person and plans the week', async ({
  page,
  api,
  openAppInRole,
}) => {
  await api.post('/shift-templates', {
    name: 'Sabah',
    start: '08:00',
    end: '16:00',
  });
  await openAppInRole('planner');
  await tapEach(page, 'Personel', ['Personel', 'tab'], 'Yeni personel');
  await getField(page, 'Ad soyad').fill('Örnek Kişi');
  await tapEach(
    page,
    'Kaydet',
    ['Haftalık plan', 'tab'],
    'Vardiya ata',
    [/Örnek Kişi/, 'checkbox'],
    '5 vardiya ata',
  );

  await expect(getText(page, '40 sa').first()).toBeVisible();
});
