import { screen } from '@testing-library/react-native';
import { readCode } from '../../../../jest/fakeServices';
import { renderScreen, server } from '../../../../jest/renderScreen';
import {
  BALANCES,
  DOCUMENT,
  ITEM,
  serveStock,
  SHEET,
} from '../../../../jest/fixtures/stock';
import {
  enterText,
  expectText,
  pressControl,
} from '../../../../jest/userActions';
import { StockCountScreen } from './StockCountScreen';

const DRAFT_KEY = 'draft:member-1:stockCount';

async function enterCount(qty) {
  await enterText('Sayılan miktar', qty);
  await pressControl('Kaydet');
}

async function countSheet(qty) {
  serveStock();
  const { services } = renderScreen(StockCountScreen);
  await pressControl(/DKP Sac/);
  await enterCount(qty);
  return async () => JSON.parse(await services.cacheStorage.getItem(DRAFT_KEY));
}

test('a correction keeps the balance of the first entry', async () => {
  const readDraft = await countSheet('9');
  serveStock([{ ...ITEM, warehouses: [{ ...BALANCES[0], qty: '70' }] }]);

  await pressControl(/DKP Sac/);
  await enterCount('90');

  expect((await readDraft()).lines).toEqual([
    { product: SHEET, basedOnQty: '100', countedQty: '90' },
  ]);
});

test('the scanner stays open after a product is counted', async () => {
  serveStock();
  server.onGet('/scan').reply(200, { refType: 'product', product: SHEET });
  renderScreen(StockCountScreen);
  await pressControl('QR okut');

  await readCode('tezgah:product:sheet');
  await enterCount('0');

  await expectText('1 ürün sayıldı');
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('another label does not replace the open entry', async () => {
  serveStock();
  const bolt = { ...SHEET, id: 'bolt', name: 'Cıvata' };
  for (const product of [SHEET, bolt]) {
    server
      .onGet('/scan')
      .replyOnce(200, { refType: 'product', refId: product.id, product });
  }
  renderScreen(StockCountScreen);
  await pressControl('QR okut');
  await readCode('tezgah:product:sheet');
  await enterText('Sayılan miktar', '90');

  await readCode('tezgah:product:bolt');

  await expectText(/yeniden okutun: Cıvata/);
  expect(screen.getByLabelText('Sayılan miktar')).toHaveDisplayValue('90');
});

test('a changed balance blocks the posting until it is recounted', async () => {
  await countSheet('90');
  const details = {
    changedLines: [{ productId: 'sheet', currentQty: '70' }],
  };
  server
    .onPost('/stock/counts')
    .reply(409, { code: 'balance_changed', details });

  await pressControl('Gözden geçir');
  await pressControl('Sayımı kesinleştir');

  await expectText('Yeniden sayın');
  expect(
    screen.getByRole('button', { name: 'Sayımı kesinleştir' }),
  ).toBeDisabled();
});

test('posting removes the stored draft', async () => {
  const readDraft = await countSheet('93,5');
  server.onPost('/stock/counts').reply(201, { ...DOCUMENT, type: 'count' });

  await pressControl('Gözden geçir');
  await pressControl('Sayımı kesinleştir');

  await expectText('Sayım kaydedildi');
  expect(await readDraft()).toBeNull();
});
