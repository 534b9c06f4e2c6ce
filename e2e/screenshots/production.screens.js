import { getField, openApp, tap } from '../support/app';
import { test } from '../support/fixtures';
import {
  createBodyRecipe,
  createWorkOrder,
  submitEntry,
} from '../support/production';
import { capture, captureRoute, captureStates, openDemo } from './capture';

const LONG_NAME =
  'Paslanmaz Çelik Dış Ortam Elektrik Panosu Gövdesi Çift Kapaklı Havalandırmalı 80';

async function captureSheet(page, name, ...buttonNames) {
  for (const buttonName of buttonNames) {
    await tap(page, buttonName);
  }
  await capture(page, `production-${name}`);
  await tap(page, 'Kapat');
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
  await tap(page, 'Toplu onay');
  await tap(page, 'Tümünü seç');
  await capture(page, 'production-approvals-selection');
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
  await tap(page, 'Diğer işlemler');
  await tap(page, 'Düzenle');
  await capture(page, 'production-order-edit');
  await captureRoute(page, 'production-order-form', 'WorkOrderForm', {
    product,
    qty: '2000',
  });
  await captureRoute(page, 'production-card', 'OperationCard', {
    id: cards[1].id,
  });
  await captureSheet(page, 'card-qr', 'QR kod');
  await tap(page, '+50');
  await tap(page, 'Artır: Fire (adet)');
  await tap(page, 'Ölçü hatası', 'radio');
  await capture(page, 'production-card-warning');
  await page.getByRole('button', { name: /^İş emri/ }).scrollIntoViewIfNeeded();
  await capture(page, 'production-card-bottom');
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
  await tap(page, '+5');
  await tap(page, 'Onaya gönder');
  await capture(page, 'production-entry-submitted');
  await captureRoute(page, 'production-entry', 'ProductionEntry', { id });
  await captureSheet(page, 'entry-withdraw', 'Diğer işlemler', 'Geri çek');
  await tap(page, 'Onayla');
  await capture(page, 'production-entry-approved');
  await tap(page, 'Tamam');
  await tap(page, 'Ters kayıt yap');
  await getField(page, 'Neden').fill('Yanlış karta girilmiş');
  await capture(page, 'production-entry-reverse');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Ters kayıt yap' })
    .click();
  await capture(page, 'production-entry-reverse-result');
  await tap(page, 'Tamam');
  await capture(page, 'production-entry-reversed');
});
