import { screen, waitFor } from '@testing-library/react-native';
import { readCode } from '../../../jest/fakeServices';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { getSentBody } from '../../../jest/sentRequests';
import { DELIVERY, PURCHASE } from '../../../jest/fixtures/supplyOrders';
import { enterText, expectText, pressControl } from '../../../jest/userActions';
import { getToday } from '../../utils/dates';
import { PurchaseDetailScreen } from './PurchaseDetailScreen';
import { PurchaseFormScreen } from './PurchaseFormScreen';
import { PurchaseListScreen } from './PurchaseListScreen';
import { PurchaseReceiveScreen } from './PurchaseReceiveScreen';

const PATH = '/purchases/purchase-1';
const QTY_FIELD = 'Gelen: DKP Sac';

function renderPurchase(component, changes) {
  server.onGet(PATH).reply(200, { ...PURCHASE, ...changes });
  server.onPost(new RegExp(PATH)).reply(200, PURCHASE);
  renderScreen(component, { params: { id: PURCHASE.id } });
}

describe('list', () => {
  beforeEach(() =>
    server.onGet('/purchases').reply(200, buildPage([PURCHASE])),
  );

  test('a pending order shows how many lines are missing', async () => {
    renderScreen(PurchaseListScreen);

    await expectText('1 kalem bekliyor');
  });

  test('a tab requests its own statuses', async () => {
    renderScreen(PurchaseListScreen);
    await pressControl('Teslim alınan', 'tab');

    await waitFor(() =>
      expect(server.history.get[1].params.status).toEqual(['received']),
    );
  });
});

describe('form', () => {
  beforeEach(() =>
    server
      .onGet('/lookups/warehouses')
      .reply(200, buildPage([{ id: 'warehouse-1', name: 'Ana Depo' }])),
  );

  test('a new line starts at the last price', async () => {
    const product = {
      ...PURCHASE.lines[0].product,
      type: 'raw',
      totalQty: '0',
    };
    server.onGet('/lookups/products').reply(200, buildPage([product]));
    server
      .onGet('/lookups/last-purchase-price')
      .reply(200, { unitPrice: '28.45' });
    renderScreen(PurchaseFormScreen);
    await pressControl('Ürün ekle');
    await pressControl(/DKP Sac/);

    expect(await screen.findByDisplayValue('28,45')).toBeOnTheScreen();
  });

  test('an edit sends the id of the line that it changes', async () => {
    server.onPatch(PATH).reply(200, PURCHASE);
    renderPurchase(PurchaseFormScreen);
    await enterText('Miktar', '1.234,5');
    await pressControl('Kaydet');

    expect((await getSentBody('patch')).lines).toEqual([
      { id: 'line-1', productId: 'sheet', qty: '1234.5', unitPrice: '10.00' },
    ]);
  });

  test('a line cannot go below what was received', async () => {
    renderPurchase(PurchaseFormScreen);
    await enterText('Miktar', '39');
    await pressControl('Kaydet');

    await expectText('Teslim alınan miktardan az olamaz');
  });
});

describe('receipt', () => {
  test('the credit with VAT shows before posting', async () => {
    renderPurchase(PurchaseReceiveScreen);
    await pressControl('Kalanın tümünü al');

    await expectText('₺720,00');
  });

  test('nothing is sent without a quantity', async () => {
    renderPurchase(PurchaseReceiveScreen);
    await pressControl('Teslim al');

    await expectText('En az bir kalem için miktar girin');
    expect(server.history.post).toEqual([]);
  });

  test('an accepted raise is sent with the receipt', async () => {
    renderPurchase(PurchaseReceiveScreen);
    await enterText(QTY_FIELD, '63,5');
    await pressControl('Siparişi artır: 103,5 kg');
    await pressControl('Teslim al');

    expect((await getSentBody()).lines).toEqual([
      { lineId: 'line-1', qty: '63.5', orderedQty: '103.5' },
    ]);
  });

  test('an accepted raise is discarded when the quantity is corrected', async () => {
    renderPurchase(PurchaseReceiveScreen);
    await enterText(QTY_FIELD, '635');
    await pressControl('Siparişi artır: 675 kg');
    await enterText(QTY_FIELD, '53,5');
    await pressControl('Teslim al');

    expect((await getSentBody()).lines).toEqual([
      { lineId: 'line-1', qty: '53.5' },
    ]);
  });

  test('a scanned product that was not ordered is refused', async () => {
    server.onGet('/scan').reply(200, { refType: 'product', refId: 'bolt' });
    renderPurchase(PurchaseReceiveScreen);
    await pressControl('QR okut');
    await readCode('HM-002');

    await expectText(/bekleyen kalemleri arasında yok/);
  });

  test('a received order has no form', async () => {
    renderPurchase(PurchaseReceiveScreen, { status: 'received' });

    await expectText('Teslim alınacak mal yok');
  });
});

describe('detail', () => {
  test('a partial reversal shows its debit before posting', async () => {
    renderPurchase(PurchaseDetailScreen);
    await pressControl('Ters kayıt: MK-2027-0001');
    await enterText('DKP Sac (kg)', '15');

    await expectText('−₺180,00');
  });

  test('a reversal cannot exceed the delivery', async () => {
    renderPurchase(PurchaseDetailScreen);
    await pressControl('Ters kayıt: MK-2027-0001');
    await enterText('DKP Sac (kg)', '41');
    await pressControl('Geri al');

    await expectText('En fazla 40 kg geri alınabilir');
  });

  test('a photo can be added to a past delivery', async () => {
    server.onPost('/media').reply(201, { key: 'photo-1' });
    server
      .onPost('/deliveries/delivery-1/photos', { photoKeys: ['photo-1'] })
      .reply(200, DELIVERY);
    renderPurchase(PurchaseDetailScreen);
    await pressControl('Fotoğraf ekle: MK-2027-0001');
    await pressControl('Kamera ile çek');
    await pressControl('Kaydet');

    await expectText('Fotoğraflar eklendi');
  });

  test.each([
    ['partial', 'Kalanı kapat', 'close'],
    ['open', 'İptal et', 'cancel'],
  ])('status %s offers "%s", with a reason', async (status, label, action) => {
    renderPurchase(PurchaseDetailScreen, { status });
    await pressControl('Diğer işlemler');
    await pressControl(label);
    await enterText('Neden', 'Gelmeyecek');
    await pressControl(label);

    expect(await getSentBody()).toEqual({ reason: 'Gelmeyecek' });
    expect(server.history.post[0].url).toBe(`${PATH}/${action}`);
  });
});

test('the isDue param opens the list on the deliveries due by today', async () => {
  server.onGet('/purchases').reply(200, buildPage([]));
  renderScreen(PurchaseListScreen, { params: { isDue: true } });
  await screen.findByText('Sonuç bulunamadı');

  expect(server.history.get[0].params).toMatchObject({ dueBy: getToday() });
});
