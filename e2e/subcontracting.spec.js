import { getStockQty } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { createSubcontract } from './support/supplyOrders';

async function receiveQty(page, qty) {
  await tapControl(page, 'Fasondan teslim al');
  await getField(page, 'Gelen (adet)').fill(qty);
  await tapControl(page, 'Teslim al');
  await tapControl(page, 'Tamam');
}

test('returns of 30 and 20 close an order that expects 50', async ({
  page,
  api,
}) => {
  const order = await createSubcontract(api);
  await openApp(page, api);
  await tapControl(page, 'Fason');
  await tapControl(page, /Örnek Toz Boya/);
  await tapControl(page, 'Fasona gönder');
  await tapControl(page, 'Gönder');
  await tapControl(page, 'Tamam');

  await receiveQty(page, '30');
  await expect(getText(page, 'Kısmi dönüş')).toBeVisible();

  await receiveQty(page, '20');
  await expect(getText(page, 'Kapandı')).toBeVisible();
  expect(await getStockQty(api, order.returnProduct)).toBe('50');
});
