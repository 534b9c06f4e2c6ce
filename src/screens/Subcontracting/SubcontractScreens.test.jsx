import { screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { getSentBody } from '../../../jest/sentRequests';
import { DELIVERY, SUBCONTRACT } from '../../../jest/fixtures/supplyOrders';
import { enterText, expectText, pressControl } from '../../../jest/userActions';
import { addDaysToDate, getToday } from '../../utils/dates';
import { SubcontractDetailScreen } from './SubcontractDetailScreen';
import { SubcontractFormScreen } from './SubcontractFormScreen';
import { SubcontractListScreen } from './SubcontractListScreen';
import { SubcontractReceiveScreen } from './SubcontractReceiveScreen';
import { SubcontractSendScreen } from './SubcontractSendScreen';

const PATH = '/subcontracts/subcontract-1';

function renderSubcontract(component, changes) {
  server.onGet(PATH).reply(200, { ...SUBCONTRACT, ...changes });
  renderScreen(component, { params: { id: SUBCONTRACT.id } });
}

async function renderFormAfter(lastOrder) {
  const product = { ...SUBCONTRACT.sentProduct, type: 'raw', totalQty: '0' };
  server
    .onGet('/lookups/warehouses')
    .reply(200, buildPage([{ id: 'warehouse-1', name: 'Ana Depo' }]));
  server.onGet('/lookups/products').reply(200, buildPage([product]));
  server.onGet('/subcontracts').reply(200, buildPage([lastOrder]));
  renderScreen(SubcontractFormScreen, { otherRoutes: ['SubcontractDetail'] });
  await pressControl('Giden ürün');
  await pressControl(/DKP Sac/);
  await screen.findByDisplayValue('35');
}

test('the list shows how much has returned', async () => {
  server.onGet('/subcontracts').reply(200, buildPage([SUBCONTRACT]));
  renderScreen(SubcontractListScreen);

  await expectText('Gövde · 30 / 50 adet');
});

test('a new order repeats the last one of the sent product', async () => {
  server.onPost('/subcontracts').reply(201, SUBCONTRACT);
  await renderFormAfter(SUBCONTRACT);
  await enterText('Giden miktar', '80');
  await enterText('Beklenen miktar', '40');
  await pressControl('Kaydet');

  expect(await getSentBody()).toMatchObject({
    accountId: 'account-1',
    returnProductId: 'body',
    unitFee: '35.00',
  });
});

test.each([
  ['kg', '80'],
  ['pcs', ''],
])(
  'sending 80 kg for a product in %s expects "%s"',
  async (unit, expectedText) => {
    await renderFormAfter({
      ...SUBCONTRACT,
      returnProduct: { ...SUBCONTRACT.returnProduct, unit },
    });
    await enterText('Giden miktar', '80');

    expect(screen.getByLabelText('Beklenen miktar')).toHaveDisplayValue(
      expectedText,
    );
  },
);

test('a refused dispatch names the shortfall', async () => {
  const shortfall = {
    productName: 'DKP Sac',
    warehouseName: 'Ana Depo',
    unit: 'kg',
    requiredQty: '100',
    availableQty: '70',
  };
  server.onPost(`${PATH}/send`).reply(422, {
    code: 'insufficient_stock',
    details: { shortfalls: [shortfall] },
  });
  renderSubcontract(SubcontractSendScreen, { status: 'draft', isSent: false });
  await pressControl('Gönder');

  expect(
    await screen.findAllByText(/gereken 100 kg, mevcut 70 kg/),
  ).not.toHaveLength(0);
});

test('a return shows its fee with VAT before posting', async () => {
  renderSubcontract(SubcontractReceiveScreen);
  await pressControl('Kalanın tümünü al');

  await expectText('₺840,00');
});

test('a return above the expected quantity warns', async () => {
  renderSubcontract(SubcontractReceiveScreen);
  await enterText('Gelen (adet)', '23');

  await expectText('Beklenenden 3 adet fazla');
});

test('dispatch and return photos share one gallery', async () => {
  const deliveries = ['sub_out', 'sub_in'].map(parentType => ({
    ...DELIVERY,
    id: parentType,
    parentType,
    photoKeys: [parentType],
  }));
  renderSubcontract(SubcontractDetailScreen, { deliveries });

  expect(
    await screen.findByRole('button', { name: 'Fotoğraf 2' }),
  ).toBeOnTheScreen();
});

describe('reversing a dispatch', () => {
  const lines = [{ ...DELIVERY.lines[0], qty: '100' }];
  const deliveries = [{ ...DELIVERY, parentType: 'sub_out', lines }];

  test('starts from what is still at the subcontractor', async () => {
    renderSubcontract(SubcontractDetailScreen, { deliveries });
    await pressControl(/^Ters kayıt/);

    expect(await screen.findByLabelText('DKP Sac (kg)')).toHaveDisplayValue(
      '40',
    );
  });

  test('is not offered once everything has returned', async () => {
    renderSubcontract(SubcontractDetailScreen, {
      deliveries,
      status: 'closed',
      atSubcontractorQty: '0',
    });
    await screen.findByText('Fotoğraf ekle');

    expect(screen.queryByText('Ters kayıt')).toBeNull();
  });
});

test('closing shows what is not returned unprocessed as loss', async () => {
  renderSubcontract(SubcontractDetailScreen);
  await pressControl('Diğer işlemler');
  await pressControl(/Eksik kapat/);
  await enterText('İşlenmeden dönen', '25');

  await expectText('15 kg');
});

test('the isDue param opens the list on the overdue returns', async () => {
  server.onGet('/subcontracts').reply(200, buildPage([]));
  renderScreen(SubcontractListScreen, { params: { isDue: true } });
  await screen.findByText('Sonuç bulunamadı');

  expect(server.history.get[0].params).toMatchObject({
    dueBy: addDaysToDate(getToday(), -1),
  });
});
