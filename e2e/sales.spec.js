import { getStockQty } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { createMember } from './support/members';
import { createCabinet, createCustomer } from './support/sales';

/** Fills the customer and one line of an order or a receipt. */
async function fillDocument(page, qty) {
  await tapControl(page, 'Müşteri');
  await tapControl(page, /Örnek Elektrik/);
  await tapControl(page, 'Ürün ekle');
  await tapControl(page, /Pano Kabini/);
  await getField(page, 'Miktar').fill(qty);
}

/** Taps the form's button, confirms the posting and dismisses its result. */
async function postForm(page, buttonName = 'Kesinleştir') {
  await tapControl(page, buttonName);
  await tapControl(page.getByRole('dialog'), 'Kesinleştir');
  await tapControl(page, 'Tamam');
}

test('acceptance 6: a sale below the critical level alerts the stock members', async ({
  page,
  secondPage,
  api,
}) => {
  await createCustomer(api);
  await createCabinet(api, { criticalLevel: '20', stock: '25' });
  await openApp(secondPage, await createMember(api, { modules: ['stock'] }));
  await openApp(page, api);

  await tapControl(page, 'Satış Fişleri');
  await tapControl(page, 'Yeni satış fişi');
  await fillDocument(page, '6');
  await postForm(page);

  await tapControl(secondPage, 'Bildirimler: 1 okunmamış');
  await expect(
    secondPage
      .getByRole('button', { name: /Kritik stok: Pano Kabini/ })
      .first(),
  ).toBeVisible();
  await tapControl(secondPage, 'Geri');
  await tapControl(secondPage, 'Stok');
  const stockRow = secondPage.getByRole('button', { name: /^Pano Kabini/ });
  await expect(getText(stockRow, '19 adet')).toBeVisible();
  await expect(getText(stockRow, 'Kritik')).toBeVisible();
});

test('acceptance 8: an inactive product leaves the picker but not Movements', async ({
  page,
  api,
}) => {
  await createCabinet(api, { stock: '25' });
  await createCabinet(api, { code: 'MM-002', name: 'Raf Konsolu' });
  await openApp(page, api);

  await tapControl(page, 'Ürünler');
  await tapControl(page, /Pano Kabini/);
  await tapControl(page, 'Ürünü düzenle');
  await tapControl(page, /^Aktif/, 'switch');
  await tapControl(page, 'Kaydet');
  await expect(getText(page, 'Pasif')).toBeVisible();

  await openApp(page, api);
  await tapControl(page, 'Satış Fişleri');
  await tapControl(page, 'Yeni satış fişi');
  await tapControl(page, 'Ürün ekle');
  await expect(getText(page, 'Raf Konsolu')).toBeVisible();
  await expect(getText(page, 'Pano Kabini')).toHaveCount(0);

  await openApp(page, api);
  await tapControl(page, 'Stok');
  await tapControl(page, 'Hareketler', 'tab');
  await expect(
    page.getByRole('button', { name: /Pano Kabini.*\+25/ }),
  ).toBeVisible();
});

test('an order is shipped, partly returned and closed short', async ({
  page,
  api,
}) => {
  const customer = await createCustomer(api);
  const cabinet = await createCabinet(api, { stock: '196' });
  await openApp(page, api);

  await tapControl(page, 'Siparişler');
  await tapControl(page, 'Yeni sipariş');
  await fillDocument(page, '200');
  await tapControl(page, 'Kaydet');
  await tapControl(page, 'Sevk et');
  await getField(page, 'Miktar').fill('120');
  await postForm(page);
  await expect(getText(page, 'Kısmi sevk')).toBeVisible();

  await tapControl(page, /^SF-/);
  await tapControl(page, 'İade / ters kayıt');
  await getField(page, 'Pano Kabini').fill('20');
  await getField(page, 'Neden').fill('Nakliyede hasar gördü');
  await postForm(page, 'Ters kayıt yap');
  await expect(getText(page, 'Geri alınan: 20 adet')).toBeVisible();

  await tapControl(page, 'Geri');
  await tapControl(page, 'Diğer işlemler');
  await tapControl(page, /^Eksik kapat/);
  await getField(page, 'Neden').fill('Müşteri kalandan vazgeçti');
  await tapControl(page, 'Eksik kapat');

  await expect(getText(page, 'Tamamlandı')).toBeVisible();
  expect(await getStockQty(api, cabinet)).toBe('96');
  expect((await api.get(`/accounts/${customer.id}`)).balance).toBe('75000.00');
});

test('a shipment starts from the current remainder, not the cached one', async ({
  page,
  api,
}) => {
  const customer = await createCustomer(api);
  const cabinet = await createCabinet(api);
  const line = { productId: cabinet.id, qty: '200' };
  const order = await api.post('/orders', {
    accountId: customer.id,
    dueDate: '2099-01-01',
    lines: [line],
  });
  await openApp(page, api);
  await tapControl(page, 'Siparişler');
  await tapControl(page, /SP-/);
  await tapControl(page, 'Sevk et');
  await expect(getField(page, 'Miktar')).toHaveValue('200');
  await tapControl(page, 'Geri');

  // Without a live update, only the form's own refetch can bring the change.
  await page.route(`**/orders/${order.id}`, route =>
    route.fulfill({
      json: { ...order, lines: [{ ...order.lines[0], remainingQty: '80' }] },
    }),
  );
  await tapControl(page, 'Sevk et');

  await expect(getField(page, 'Miktar')).toHaveValue('80');
});
