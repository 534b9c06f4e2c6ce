import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import {
  BALANCES,
  DOCUMENT,
  ITEM,
  MAIN,
  PAINT_SHOP,
  serveStock,
  SHEET,
} from '../../../jest/fixtures/stock';
import { getSentBody } from '../../../jest/sentRequests';
import { enterText, expectText, pressControl } from '../../../jest/userActions';
import { prefetchStock } from '../../hooks/useStock';
import { useConnectionStore } from '../../store/connectionStore';
import { AdjustmentScreen } from './AdjustmentScreen';
import { StockDocumentScreen } from './StockDocumentScreen';
import { StockScreen } from './StockScreen';
import { TransferScreen } from './TransferScreen';

const FORM_OPTIONS = { params: { product: SHEET, balances: BALANCES } };

describe('Stock', () => {
  test('the critical chip shows the number of critical products', async () => {
    serveStock();
    renderScreen(StockScreen);

    expect(await screen.findByRole('radio', { name: '3' })).toHaveTextContent(
      'Kritik3',
    );
  });

  test('a row names the quantity at the subcontractor', async () => {
    serveStock([{ ...ITEM, atSubcontractorQty: '80' }]);
    renderScreen(StockScreen);

    await expectText('HM-001 · Ana Depo · Fasonda 80 kg');
  });

  test.each([
    ['celik', ['ÇELİK']],
    ['isi', ['ISI', 'ısı']],
  ])('offline, the search %s finds %s', async (search, expectedNames) => {
    const names = ['ÇELİK', 'ISI', 'ısı'];
    serveStock(
      names.map(name => ({ ...ITEM, productId: name, productName: name })),
    );
    const { queryClient, services } = renderScreen(StockScreen);
    await act(() => prefetchStock(queryClient, services.cacheStorage));
    server.onGet('/stock').networkError();
    act(() => useConnectionStore.setState({ hasNetwork: false }));

    await enterText('Ürün adı veya kodu', search);

    await waitFor(() =>
      expect(names.filter(name => screen.queryByText(name))).toEqual(
        expectedNames,
      ),
    );
  });

  test('the movement type filter is sent to the server', async () => {
    serveStock();
    server.onGet('/stock/movements').reply(200, buildPage([]));
    renderScreen(StockScreen, { params: { tab: 'movements' } });

    await pressControl('Tüm türler');
    await pressControl('Üretim sarfı', 'radio');

    await expectText('Sonuç bulunamadı');
    expect(server.history.get.at(-1).params.type).toBe('consumption_out');
  });

  test('a past count shows its number of differences', async () => {
    const count = { ...DOCUMENT, lineCount: 5, differenceCount: 2 };
    server.onGet('/stock/counts').reply(200, buildPage([count]));
    renderScreen(StockScreen, { params: { tab: 'counts' } });

    await expectText('2 fark');
  });
});

describe('postings', () => {
  test('a transfer line shows the stock before and after it', async () => {
    serveStock([ITEM], [MAIN, PAINT_SHOP]);
    renderScreen(TransferScreen, FORM_OPTIONS);

    await enterText('Miktar: DKP Sac', '12.5');

    await expectText('Mevcut 100 kg · İşlemden sonra 87,5 kg');
  });

  test('a transfer with one warehouse explains what is missing', async () => {
    serveStock();
    renderScreen(TransferScreen);

    await expectText('Transfer için iki depo gerekir');
  });

  test('an outgoing adjustment is sent as a negative quantity without a cost', async () => {
    serveStock();
    server.onPost('/stock/movements').reply(201, DOCUMENT);
    renderScreen(AdjustmentScreen, FORM_OPTIONS);

    await pressControl('Hasar', 'radio');
    await pressControl('Giriş', 'radio');
    await enterText('Birim maliyet', '20');
    await pressControl('Çıkış', 'radio');
    await enterText('Miktar: DKP Sac', '6,5');
    await pressControl('Stoku düzelt');

    await expectText('Stok düzeltildi');
    expect((await getSentBody()).lines).toEqual([
      { productId: 'sheet', qty: '-6.5', unitCost: null },
    ]);
  });

  test('an adjustment is not sent until its direction is chosen', async () => {
    serveStock();
    renderScreen(AdjustmentScreen, FORM_OPTIONS);

    await pressControl('Hasar', 'radio');
    await enterText('Miktar: DKP Sac', '6,5');
    await pressControl('Stoku düzelt');

    await expectText('Bir seçim yapın');
    expect(server.history.post).toEqual([]);
  });

  test('a member without the reports module gets no cost field', async () => {
    serveStock();
    const member = { isAdmin: false, modules: ['stock'] };
    renderScreen(AdjustmentScreen, { ...FORM_OPTIONS, member });

    await pressControl('Giriş', 'radio');

    expect(screen.queryByLabelText('Birim maliyet')).toBeNull();
  });

  test('a reversal shows the opposite effect before it is confirmed', async () => {
    server.onGet('/stock/documents/document-1').reply(200, DOCUMENT);
    renderScreen(StockDocumentScreen, { params: { id: 'document-1' } });

    await pressControl('Ters kayıt yap');

    await expectText('+6,5 kg');
  });
});
