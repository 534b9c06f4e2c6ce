import { screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { expectText, pressControl } from '../../../jest/userActions';
import { PlanningScreen } from './PlanningScreen';

const BUYER = { isAdmin: false, canApprove: false, modules: ['purchasing'] };

function buildRequirement(name, values) {
  return {
    productId: name,
    product: { id: name, code: 'HM-001', name, unit: 'kg' },
    isActive: true,
    method: 'purchase',
    shortageQty: '60',
    suggestedQty: '60',
    stockQty: '50',
    criticalLevel: '0',
    flows: [
      {
        qty: '-110',
        refType: 'work_order',
        refId: 'work-order-1',
        refNo: 'IE-2027-0031',
      },
    ],
    lastPurchase: {
      accountId: 'account-1',
      accountName: 'Örnek Sac',
      unitPrice: '10.00',
    },
    ...values,
  };
}

function renderPlanning(requirements, member = BUYER) {
  server.onGet('/planning/requirements').reply(200, buildPage(requirements));
  renderScreen(PlanningScreen, { member });
}

test('purchases from one supplier form one suggestion at the last prices', async () => {
  renderPlanning([buildRequirement('DKP Sac'), buildRequirement('Galvaniz')]);

  await expectText('₺1.200,00');
});

test('a shortage opens the documents that cause it', async () => {
  renderPlanning([buildRequirement('DKP Sac')]);
  await pressControl(/DKP Sac/);

  await expectText('IE-2027-0031');
});

test('an inactive product cannot be ordered from its suggestion', async () => {
  renderPlanning([buildRequirement('DKP Sac', { isActive: false })]);

  await expectText(/Ürün pasif/);
  expect(screen.queryByRole('button', { name: 'Sipariş hazırla' })).toBeNull();
});

test('an operator cannot open a suggested work order', async () => {
  renderPlanning([buildRequirement('Pano', { method: 'work_order' })], {
    ...BUYER,
    modules: ['production'],
  });

  await expectText('Pano');
  expect(screen.queryByRole('button', { name: 'İş emri hazırla' })).toBeNull();
});
