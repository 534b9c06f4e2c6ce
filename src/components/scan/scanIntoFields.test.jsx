import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { readCode } from '../../../jest/fakeServices';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { useSearch } from '../../hooks/useSearch';
import { ProductLines } from '../forms/ProductLines';
import { ProductPicker } from '../pickers/ProductPicker';
import { SearchField } from '../SearchField';
import { ScannerOverlay } from './ScannerOverlay';

const PRODUCT = {
  id: 'product-1',
  code: 'HM-001',
  name: 'DKP Sac',
  type: 'raw',
  active: true,
};

function replyWithProduct(changes) {
  const product = { ...PRODUCT, ...changes };
  server
    .onGet('/scan')
    .reply(200, { refType: 'product', refId: product.id, product });
}

async function scanFromButton(buttonName) {
  await userEvent.press(
    await screen.findByRole('button', { name: buttonName }),
  );
  await readCode('HM-001');
}

function renderLines(pickerParams) {
  function LinesForm() {
    const { control } = useForm({ defaultValues: { lines: [] } });
    return (
      <ProductLines
        control={control}
        pickerParams={pickerParams}
        createLine={product => ({ product })}
        renderFields={() => null}
      />
    );
  }
  renderScreen(LinesForm);
}

test('a scanned product becomes a line', async () => {
  replyWithProduct();
  renderLines();
  await scanFromButton('QR okutarak ekle');

  expect(await screen.findByText('DKP Sac')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('an inactive product is refused', async () => {
  replyWithProduct({ active: false });
  renderLines();
  await scanFromButton('QR okutarak ekle');

  expect(await screen.findByText('Bu ürün pasif, seçilemez')).toBeOnTheScreen();
});

test("a product outside the picker's types is refused", async () => {
  replyWithProduct();
  renderLines({ type: ['finished'] });
  await scanFromButton('QR okutarak ekle');

  expect(await screen.findByText(/seçilemez: Hammadde/)).toBeOnTheScreen();
});

test('a code of another kind of record names both kinds', async () => {
  server.onGet('/scan').reply(200, { refType: 'machine', refId: 'machine-1' });
  renderLines();
  await scanFromButton('QR okutarak ekle');

  expect(
    await screen.findByText('Okutulan: makine. Burada beklenen: ürün.'),
  ).toBeOnTheScreen();
});

test('the product picker selects by scanning', async () => {
  const onSelect = jest.fn();
  replyWithProduct();
  server.onGet('/lookups/products').reply(200, buildPage([]));
  renderScreen(() => <ProductPicker onSelect={onSelect} onClose={() => {}} />);
  await scanFromButton('QR okut');
  await screen.findByText('Seçilebilecek ürün yok');

  expect(onSelect.mock.calls).toEqual([[PRODUCT]]);
});

test('a search field opens the scanned record', async () => {
  function List() {
    return <SearchField search={useSearch()} placeholder="Ara" canScan />;
  }
  replyWithProduct();
  renderScreen(List, { otherRoutes: ['ProductDetail'] });
  await scanFromButton('QR okut');

  expect(await screen.findByText('route: ProductDetail')).toBeOnTheScreen();
});

test('a continuous scanner is ready for the next code', async () => {
  const onScan = jest.fn();
  replyWithProduct();
  renderScreen(() => <ScannerOverlay isContinuous onScan={onScan} />);
  await readCode('HM-001');
  await waitFor(() => expect(onScan).toHaveBeenCalledTimes(1));
  await readCode('HM-002');

  await waitFor(() => expect(onScan).toHaveBeenCalledTimes(2));
});
