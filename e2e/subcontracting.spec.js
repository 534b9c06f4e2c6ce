import { getStockQty } from './support/api';
import { getField, getText, openApp, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { createSubcontract } from './support/supplyOrders';

async function receiveQty(page, qty) {
  await tap(page, 'Fasondan teslim al');
  await getField(page, 'Gelen (adet)').fill(qty);
  await tap(page, 'Teslim al');
  await tap(page, 'Tamam');
}

test('returns of 30 and 20 close an order that expects 50', async ({
  page,
  api,
}) => {
  const order = await createSubcontract(api);
  await openApp(page, api);
  await tap(page, /^Fason/);
  await tap(page, /Örnek Toz Boya/);
  await tap(page, 'Fasona gönder');
  await tap(page, 'Gönder');
  await tap(page, 'Tamam');

  await receiveQty(page, '30');
  await expect(getText(page, 'Kısmi dönüş')).toBeVisible();

  await receiveQty(page, '20');
  await expect(getText(page, 'Kapandı')).toBeVisible();
  expect(await getStockQty(api, order.returnProduct)).toBe('50');
});
