import { getField, openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import {
  createBodyRecipe,
  createWorkOrder,
  submitEntry,
} from '../support/production';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
} from './capture';

const LONG_NAME =
  'Paslanmaz Çelik Dış Ortam Elektrik Panosu Gövdesi Çift Kapaklı Havalandırmalı 80';

async function captureSheet(page, name, ...buttonNames) {
  for (const buttonName of buttonNames) {
    await tapControl(page, buttonName);
  }
  await captureScreen(page, `production-${name}`);
  await tapControl(page, 'Kapat');
}

test('production lists', async ({ page }) => {
  await openDemo(page, 'supervisor');
  await captureStates(page, 'production-list', 'Production');
  await captureRoute(page, 'production-list-cards', 'Production', {
    tab: 'cards',
  });
  await captureRoute(page, 'production-list-entries', 'ProductionEntries');
  await captureRoute(page, 'production-approvals', 'Production', {
    tab: 'approvals',
  });
  await page.getByRole('button', { name: 'Reddet' }).first().click();
  await captureSheet(page, 'approvals-reject');
  await tapControl(page, 'Toplu onay');
  await tapControl(page, 'Tümünü seç');
  await captureScreen(page, 'production-approvals-selection');
  await captureSheet(page, 'approvals-joint', /^Onayla \(/);
  await openDemo(page, 'operator');
  await captureRoute(page, 'production-list-own-entries', 'Production', {
    tab: 'approvals',
  });
});

test('production work order and card', async ({ page }) => {
  const api = await openDemo(page, 'supervisor');
  const { items } = await api.get('/work-orders?search=YM-001');
  const { id, product, cards } = await api.get(`/work-orders/${items[0].id}`);
  await captureRoute(page, 'production-order', 'WorkOrderDetail', { id });
  await captureSheet(page, 'order-card-choice', 'Üretim gir');
  await captureSheet(page, 'order-menu', 'Diğer işlemler');
  await captureSheet(page, 'order-close', 'Diğer işlemler', /^Eksik kapat/);
  await tapControl(page, 'Diğer işlemler');
  await tapControl(page, 'Düzenle');
  await captureScreen(page, 'production-order-edit');
  await captureRoute(page, 'production-order-form', 'WorkOrderForm', {
    product,
    qty: '2000',
  });
  await captureRoute(page, 'production-card', 'OperationCard', {
    id: cards[1].id,
  });
  await captureSheet(page, 'card-qr', 'QR kod');
  await tapControl(page, '+50');
  await tapControl(page, 'Artır: Fire (adet)');
  await tapControl(page, 'Ölçü hatası', 'radio');
  await captureScreen(page, 'production-card-warning');
  await page.getByRole('button', { name: /^İş emri/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'production-card-bottom');
});

test('production empty states and long text', async ({ page, api }) => {
  await openApp(page, api);
  for (const tab of ['workOrders', 'cards', 'approvals']) {
    await captureRoute(page, `production-empty-${tab}`, 'Production', { tab });
  }
  await captureRoute(page, 'production-empty-entries', 'ProductionEntries');
  const { body } = await createBodyRecipe(api, ['Kesim', 'Kaynak'], {
    name: LONG_NAME,
  });
  const { id, cards } = await createWorkOrder(api, body, '987654321');
  await submitEntry(api, cards[1], '123456789', '1234');
  await openApp(page, api);
  await captureRoute(page, 'production-long-list', 'Production');
  await captureRoute(page, 'production-long-approvals', 'Production', {
    tab: 'approvals',
  });
  await captureRoute(page, 'production-long-order', 'WorkOrderDetail', { id });
  await captureSheet(page, 'long-shortages', 'Eksikler');
  await captureSheet(page, 'order-cancel', 'Diğer işlemler', 'İptal et');
  await captureRoute(page, 'production-long-card', 'OperationCard', {
    id: cards[1].id,
  });
});

test('production entry from submission to reversal', async ({ page, api }) => {
  const { cards } = await createWorkOrder(
    api,
    (await createBodyRecipe(api)).body,
  );
  const { id } = await submitEntry(api, cards[0], '2', '1');
  await openApp(page, api);
  await captureRoute(page, 'production-entry-card', 'OperationCard', {
    id: cards[0].id,
  });
  await tapControl(page, '+5');
  await tapControl(page, 'Onaya gönder');
  await captureScreen(page, 'production-entry-submitted');
  await captureRoute(page, 'production-entry', 'ProductionEntry', { id });
  await captureSheet(page, 'entry-withdraw', 'Diğer işlemler', 'Geri çek');
  await tapControl(page, 'Onayla');
  await captureScreen(page, 'production-entry-approved');
  await tapControl(page, 'Tamam');
  await tapControl(page, 'Ters kayıt yap');
  await getField(page, 'Neden').fill('Yanlış karta girilmiş');
  await captureScreen(page, 'production-entry-reverse');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Ters kayıt yap' })
    .click();
  await captureScreen(page, 'production-entry-reverse-result');
  await tapControl(page, 'Tamam');
  await captureScreen(page, 'production-entry-reversed');
});
