import { getField, openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import { createCabinet, createCustomer } from '../support/sales';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
  openRoute,
} from './capture';

const LONG_NAME =
  'Örnek Uluslararası Elektromekanik Pano ve Otomasyon Sistemleri Sanayi Ticaret AŞ';

function tapInSheet(page, name) {
  return tapControl(page.getByRole('dialog'), name);
}

/** Creates an order whose first line has a work order, and returns it. */
async function createOrder(api, { customerName, productName, qty, unitPrice }) {
  const customer = await createCustomer(api, customerName);
  const cabinet = await createCabinet(api, { name: productName, stock: qty });
  const duct = await createCabinet(api, {
    code: 'MM-004',
    name: 'Kablo Kanalı 100 mm',
    unit: 'm',
    salesPrice: '92',
    stock: '60',
  });
  const order = await api.post('/orders', {
    accountId: customer.id,
    dueDate: '2026-12-28',
    note: 'Paletli teslim edilecek.',
    lines: [
      { productId: cabinet.id, qty, unitPrice },
      { productId: duct.id, qty: '80' },
    ],
  });
  await api.post('/work-orders', {
    productId: cabinet.id,
    qty: '150',
    warehouseId: api.warehouseId,
    orderLineId: order.lines[0].id,
  });
  return order;
}

async function captureEnd(page, name) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 3000);
  await captureScreen(page, name);
}

test('demo lists', async ({ page }) => {
  await openDemo(page, 'sales');
  await captureStates(page, 'orders-list', 'Orders');
  await tapControl(page, 'Tamamlanan', 'tab');
  await captureScreen(page, 'orders-list-completed');
  await tapControl(page, 'İptal edilen', 'tab');
  await captureScreen(page, 'orders-list-cancelled');
  await captureStates(page, 'sales-list', 'SalesReceipts');
  await tapControl(page, 'Taslaklar', 'tab');
  await captureScreen(page, 'sales-list-drafts');
  await tapControl(page, 'Ters kayıtlar', 'tab');
  await captureScreen(page, 'sales-list-reversals');
});

test('empty company', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'orders-list-empty', 'Orders');
  await captureRoute(page, 'sales-list-empty', 'SalesReceipts');
  await captureRoute(page, 'sales-form-empty', 'SalesReceiptForm');
  await captureRoute(page, 'orders-form-empty', 'OrderForm');
  await tapControl(page, 'Kaydet');
  await captureScreen(page, 'orders-form-errors');
});

test('order', async ({ page, api }) => {
  const { id } = await createOrder(api, {
    productName: 'Pano Kabini',
    qty: '200',
  });
  const plainOrder = await api
    .get(`/orders/${id}`)
    .then(({ accountId, dueDate, lines }) =>
      api.post('/orders', {
        accountId,
        dueDate,
        lines: [{ productId: lines[0].productId, qty: '5' }],
      }),
    );
  await openApp(page, api);
  await captureStates(page, 'orders-detail', 'OrderDetail', { id });
  await captureRoute(page, 'orders-form-edit', 'OrderForm', { id });
  await openRoute(page, 'OrderDetail', { id });
  await tapControl(page, 'Diğer işlemler');
  await tapControl(page, /^Eksik kapat/);
  await captureScreen(page, 'orders-close');
  await getField(page, 'Neden').fill('Müşteri kalandan vazgeçti');
  await tapInSheet(page, 'Eksik kapat');
  await captureScreen(page, 'orders-detail-closed');
  await captureRoute(page, 'orders-detail-open', 'OrderDetail', {
    id: plainOrder.id,
  });
  await tapControl(page, 'Diğer işlemler');
  await captureScreen(page, 'orders-menu');
  await tapControl(page, 'Siparişi iptal et');
  await captureScreen(page, 'orders-cancel');
});

test('shipment and reversal', async ({ page, api }) => {
  const { id } = await createOrder(api, {
    productName: 'Pano Kabini',
    qty: '200',
  });
  await openApp(page, api);
  await captureRoute(page, 'sales-shipment', 'OrderShipment', { orderId: id });
  await getField(page, 'Miktar').first().fill('120');
  await getField(page, 'KDV oranı').fill('20');
  await captureEnd(page, 'sales-shipment-end');
  await tapControl(page, 'Taslak kaydet');
  await captureScreen(page, 'sales-draft');
  await tapControl(page, 'Taslağı sil');
  await captureScreen(page, 'sales-draft-delete');
  await tapControl(page, 'Vazgeç');
  await tapControl(page, 'Kesinleştir');
  await tapInSheet(page, 'Kesinleştir');
  await tapControl(page, 'İletiyi gizle');
  await captureScreen(page, 'sales-shortfall');
  await tapControl(page, 'Vazgeç');
  await tapControl(page, 'Düzenle');
  await getField(page, 'Miktar').last().fill('60');
  await captureScreen(page, 'sales-draft-edit');
  await tapControl(page, 'Kaydet');
  await tapControl(page, 'Kesinleştir');
  await captureScreen(page, 'sales-confirm');
  await tapInSheet(page, 'Kesinleştir');
  await captureScreen(page, 'sales-result');
  await tapControl(page, 'Tamam');
  await tapControl(page, 'İade / ters kayıt');
  await tapControl(page, 'Sıfırla');
  await getField(page, 'Pano Kabini').fill('4');
  await getField(page, 'Neden').fill('Nakliyede hasar gördü');
  await captureScreen(page, 'sales-reversal');
  await tapControl(page, 'Ters kayıt yap');
  await captureScreen(page, 'sales-reversal-confirm');
  await tapInSheet(page, 'Kesinleştir');
  await captureScreen(page, 'sales-reversal-result');
  await tapControl(page, 'Tamam');
  await captureEnd(page, 'sales-detail');
  await tapControl(page, /^SF-\d+-0002/);
  await captureScreen(page, 'sales-detail-reversal');
  await captureRoute(page, 'orders-detail-shipped', 'OrderDetail', { id });
  await captureEnd(page, 'orders-detail-end');
});

test('long text', async ({ page, api }) => {
  const { id } = await createOrder(api, {
    customerName: LONG_NAME,
    productName: LONG_NAME,
    qty: '123456.789',
    unitPrice: '7999.99',
  });
  await openApp(page, api);
  await captureRoute(page, 'orders-long-list', 'Orders');
  await captureRoute(page, 'orders-long-detail', 'OrderDetail', { id });
  await tapControl(page, 'Sevk et');
  await tapControl(page, 'Kaldır: Kablo Kanalı 100 mm');
  await captureScreen(page, 'sales-long-form');
  await tapControl(page, 'Kesinleştir');
  await tapInSheet(page, 'Kesinleştir');
  await captureScreen(page, 'sales-long-result');
  await captureRoute(page, 'sales-long-list', 'SalesReceipts');
  await tapControl(page, /SF-/);
  await captureScreen(page, 'sales-long-detail');
});
