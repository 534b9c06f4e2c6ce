import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { buildOrder, buildReceipt } from '../../../jest/fixtures/sales';
import { getSentBody } from '../../../jest/sentRequests';
import { expectText, pressControl } from '../../../jest/userActions';
import { DraftEditScreen } from './DraftEditScreen';
import { NewReceiptScreen, ShipmentScreen } from './NewReceiptScreen';
import { ReceiptDetailScreen } from './ReceiptDetailScreen';
import { buildReversalEffects } from './receiptEffects';
import { ReceiptListScreen } from './ReceiptListScreen';
import { ReceiptReversalScreen } from './ReceiptReversalScreen';

const WAREHOUSES = [
  { id: 'warehouse-1', name: 'Ana Depo' },
  { id: 'warehouse-2', name: 'Mamul Deposu' },
];
const DRAFT = buildReceipt({ no: null, status: 'draft', posted: false });

beforeEach(() => {
  server.onGet('/lookups/warehouses').reply(200, buildPage(WAREHOUSES));
  server.onGet('/lookups/sellable-stock').reply(200, { qty: '76' });
  server.onGet('/sales-receipts').reply(200, buildPage([buildReceipt()]));
});

/** Presses the last button with name, which is a sheet's when one is open. */

async function renderReceipt(component, receipt) {
  server.onGet('/sales-receipts/receipt-1').reply(200, receipt);
  renderScreen(component, { params: { id: receipt.id } });
  await screen.findByText('Pano Kabini');
}

test('the list shows the amount with VAT', async () => {
  renderScreen(ReceiptListScreen);

  await expectText('₺3.600,00');
});

test('a product without a sales price needs a typed price', async () => {
  const product = {
    ...DRAFT.lines[0].product,
    type: 'finished',
    salesPrice: null,
  };
  server.onGet('/lookups/products').reply(200, buildPage([product]));
  renderScreen(NewReceiptScreen);
  await pressControl('Ürün ekle');
  await userEvent.press(await screen.findByText('Pano Kabini'));
  fireEvent.changeText(await screen.findByLabelText('Miktar'), '1');
  await pressControl('Kesinleştir');

  await expectText('Bu alanı doldurun');
});

describe('shipment', () => {
  beforeEach(async () => {
    server.onGet('/orders/order-1').reply(200, buildOrder());
    renderScreen(ShipmentScreen, {
      params: { orderId: 'order-1' },
      otherRoutes: ['SalesReceiptDetail'],
    });
    await screen.findByText(/Depoda/);
  });

  test('warns when the warehouse holds less than the quantity', () => {
    expect(
      screen.getByText('Kalan 80 adet · Depoda yalnızca 76 adet'),
    ).toBeOnTheScreen();
  });

  test('shows the effect before anything is sent', async () => {
    await pressControl('Kesinleştir');

    await expectText('−80 adet');
    expect(screen.getByText('+₺60.000,00')).toBeOnTheScreen();
    expect(server.history.post).toEqual([]);
  });

  test('posts the remainder at the order price from the latest warehouse', async () => {
    server.onPost('/sales-receipts').reply(201, buildReceipt());
    await pressControl('Kesinleştir');
    await pressControl('Kesinleştir');

    await screen.findByText('Satış fişi kesinleşti');
    expect(await getSentBody()).toMatchObject({
      postNow: true,
      warehouseId: 'warehouse-2',
      lines: [{ orderLineId: 'order-line-1', qty: '80', unitPrice: '750.00' }],
    });
  });

  test('saves a draft without posting it', async () => {
    server.onPost('/sales-receipts').reply(201, DRAFT);
    await pressControl('Taslak kaydet');

    await screen.findByText('route: SalesReceiptDetail');
    expect((await getSentBody()).postNow).toBe(false);
  });

  test('refuses more than the remainder', async () => {
    fireEvent.changeText(screen.getByLabelText('Miktar'), '81');
    await pressControl('Kesinleştir');

    await expectText('Siparişte kalandan fazla olamaz');
  });
});

describe('draft', () => {
  test('shows the result of its posting', async () => {
    server.onPost('/sales-receipts/receipt-1/post').reply(200, buildReceipt());
    await renderReceipt(ReceiptDetailScreen, DRAFT);
    await pressControl('Kesinleştir');
    await pressControl('Kesinleştir');

    await expectText('SF-2027-0001 · Mamul Deposu');
  });

  test('is deleted after a confirmation', async () => {
    server.onDelete('/sales-receipts/receipt-1').reply(204);
    await renderReceipt(ReceiptDetailScreen, DRAFT);
    await pressControl('Taslağı sil');
    await pressControl('Sil');

    await expectText('Taslak silindi');
  });

  test('saves an edited quantity', async () => {
    server.onPatch('/sales-receipts/receipt-1').reply(200, DRAFT);
    await renderReceipt(DraftEditScreen, DRAFT);
    fireEvent.changeText(screen.getByLabelText('Miktar'), '2,5');
    await pressControl('Kaydet');

    expect((await getSentBody('patch')).lines[0].qty).toBe('2.5');
  });
});

describe('reversal', () => {
  test('is not offered for a fully reversed receipt', async () => {
    await renderReceipt(
      ReceiptDetailScreen,
      buildReceipt({ status: 'reversed' }),
    );

    expect(screen.queryByText('İade / ters kayıt')).toBeNull();
  });

  test('previews the change of the rounded net amount', () => {
    const line = {
      ...DRAFT.lines[0],
      unitPrice: '10.01',
      reversibleQty: '1',
      qty: '0.5',
    };

    const effects = buildReversalEffects({ ...DRAFT, vatRate: '0' }, [line]);

    expect(effects.at(-1).value).toBe('−₺5,00');
  });

  test('needs a quantity', async () => {
    await renderReceipt(ReceiptReversalScreen, buildReceipt());
    await pressControl('Sıfırla');
    await pressControl('Ters kayıt yap');

    await expectText('En az bir kalem için miktar girin');
  });

  test('sends the typed quantity with the reason', async () => {
    const reversal = buildReceipt({ reversesId: 'receipt-1' }, { qty: '-1' });
    server
      .onPost('/sales-receipts/receipt-1/reverse')
      .reply(200, buildReceipt({ reversals: [reversal] }));
    await renderReceipt(ReceiptReversalScreen, buildReceipt());
    fireEvent.changeText(screen.getByLabelText('Pano Kabini'), '1');
    fireEvent.changeText(screen.getByLabelText('Neden'), 'Hasarlı');
    await pressControl('Ters kayıt yap');
    await pressControl('Kesinleştir');

    await screen.findByText('Ters kayıt kesinleşti');
    expect(await getSentBody()).toEqual({
      reason: 'Hasarlı',
      lines: [{ lineId: 'receipt-line-1', qty: '1' }],
    });
  });
});
