import { getStockQty } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { createMember } from './support/members';
import {
  createBodyRecipe,
  createWorkOrder,
  submitEntry,
} from './support/production';

async function openProductionTab(page, api, tabName) {
  await openApp(page, api);
  await tapControl(page, 'Üretim');
  await tapControl(page, tabName, 'tab');
}

async function enterOutput(page, goodQty, scrapQty = '') {
  await getField(page, 'Sağlam (adet)').fill(goodQty);
  await getField(page, 'Fire (adet)').fill(scrapQty);
  await tapControl(page, 'Onaya gönder');
  await expect(getText(page, 'Onaya gönderildi')).toBeVisible();
}

function confirmRejection(page) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: 'Reddet' })
    .click();
}

test('approving 5 good and 1 scrap adds 5 units and consumes 12 kg', async ({
  page,
  api,
}) => {
  const { sheet, body } = await createBodyRecipe(api);
  await openProductionTab(page, api, 'İş emirleri');
  await tapControl(page, 'Yeni iş emri');
  await tapControl(page, 'Ürün');
  await tapControl(page, /Pano Gövdesi/);
  await getField(page, 'Miktar').fill('10');
  await expect(getText(page, '20 kg gerekli · 100 mevcut')).toBeVisible();
  await tapControl(page, 'İş emri aç');
  await tapControl(page, 'Üretim gir');
  await enterOutput(page, '5', '1');
  await tapControl(page, 'Tamam');
  await tapControl(page, 'Geri');
  await tapControl(page, 'Geri');
  await tapControl(page, /Onaylar/, 'tab');
  await expect(getText(page, '−12 kg')).toBeVisible();

  await tapControl(page, 'Onayla');

  await expect(getText(page, 'Üretim onaylandı')).toBeVisible();
  expect(await getStockQty(api, body)).toBe('5');
  expect(await getStockQty(api, sheet)).toBe('88');
});

test('a rejection needs a reason and leaves stock unchanged', async ({
  page,
  api,
}) => {
  const { sheet, body } = await createBodyRecipe(api);
  const { cards } = await createWorkOrder(api, body);
  const entry = await submitEntry(api, cards[0], '5');
  const getStatus = async () =>
    (await api.get(`/production-entries/${entry.id}`)).status;
  await openProductionTab(page, api, /Onaylar/);
  await tapControl(page, 'Reddet');

  await confirmRejection(page);
  await expect(getText(page, 'Bu alanı doldurun')).toBeVisible();
  expect(await getStatus()).toBe('pending');

  await getField(page, 'Neden').fill('Sayım yanlış');
  await confirmRejection(page);
  await expect(getText(page, 'Onay bekleyen kayıt yok')).toBeVisible();
  expect(await getStatus()).toBe('rejected');
  expect(await getStockQty(api, sheet)).toBe('100');
  expect(await getStockQty(api, body)).toBe('0');
});

test('a three-step work order for 10 yields 10', async ({ page, api }) => {
  const stepNames = ['Kesim', 'Büküm', 'Kaynak'];
  const { sheet, body } = await createBodyRecipe(api, stepNames);
  await createWorkOrder(api, body);
  await openProductionTab(page, api, 'Kartlar');
  for (const name of stepNames) {
    await tapControl(page, new RegExp(name));
    await enterOutput(page, '10');
    await tapControl(page, 'Tamam');
    await tapControl(page, 'Geri');
  }
  await tapControl(page, /Onaylar/, 'tab');
  await tapControl(page, 'Toplu onay');
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await tapControl(page, 'Tümünü seç');
  await tapControl(page, 'Onayla (3)');

  await tapControl(page, 'Onayla');

  await expect(getText(page, '3 kayıt stoka işlendi')).toBeVisible();
  expect(await getStockQty(api, body)).toBe('10');
  expect(await getStockQty(api, sheet)).toBe('80');
});

test('an entry and its rejection reach the other phone without a refresh', async ({
  page: supervisorPage,
  secondPage: operatorPage,
  api,
}) => {
  await createWorkOrder(api, (await createBodyRecipe(api)).body);
  const operator = await createMember(api, {
    name: 'Örnek Operatör',
    modules: ['production'],
    canApprove: false,
  });
  await openProductionTab(supervisorPage, api, /Onaylar/);
  await expect(
    getText(supervisorPage, 'Onay bekleyen kayıt yok'),
  ).toBeVisible();
  await openProductionTab(operatorPage, operator, 'Kartlar');
  await tapControl(operatorPage, /Pano Gövdesi/);

  await enterOutput(operatorPage, '5');
  await expect(getText(supervisorPage, /Örnek Operatör$/)).toBeVisible();

  await tapControl(operatorPage, 'Tamam');
  await tapControl(operatorPage, 'Geri');
  await tapControl(operatorPage, 'Kayıtlarım', 'tab');
  await expect(getText(operatorPage, '5 adet sağlam')).toBeVisible();
  await tapControl(supervisorPage, 'Reddet');
  await getField(supervisorPage, 'Neden').fill('Kasada 4 adet var');
  await confirmRejection(supervisorPage);
  await expect(getText(operatorPage, 'Kasada 4 adet var')).toBeVisible();
});
