import { screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { expectText, pressControl } from '../../../jest/userActions';
import { ImportScreen } from './ImportScreen';

const FILE = { uri: 'file:///stok.csv', name: 'stok.csv', size: 100 };
const REPORT = {
  headerRow: 1,
  rowCount: 3,
  fieldNames: ['code', 'name', 'qty'],
  columns: [
    { index: 0, letter: 'A', header: 'Stok Kodu', sample: '1', field: 'code' },
    { index: 2, letter: 'C', header: 'No', sample: 'HM-001', field: null },
    { index: 3, letter: 'D', header: 'Tanım', sample: 'Sac', field: 'name' },
  ],
  createdCount: 2,
  updatedCount: 1,
  openingCount: 2,
  warehouseName: 'Ana Depo',
  errorCount: 0,
  errors: [],
  warningCount: 0,
  warnings: [],
};

function buildErrorReport(error, values) {
  return { ...REPORT, errorCount: 1, errors: [error], ...values };
}

async function pickFile(file = FILE) {
  const options = { params: { kind: 'products' }, otherRoutes: ['Stock'] };
  const { services } = renderScreen(ImportScreen, options);
  services.files.pickFile.mockResolvedValue(file);
  await pressControl('Dosya seç');
}

function getLastFormValue(name) {
  return server.history.post.at(-1).data.get(name);
}

beforeEach(() => {
  const warehouses = [{ id: 'warehouse-2', name: 'Boyahane' }];
  server.onGet('/lookups/warehouses').reply(200, buildPage(warehouses));
});

test('picking a file only previews it', async () => {
  server.onPost('/imports/products').reply(200, REPORT);
  await pickFile();

  await expectText('Açılış stoku · Ana Depo');
  expect(server.history.post.map(request => request.params)).toEqual([
    { dryRun: true },
  ]);
});

test('progress is shown until the server answers', async () => {
  server.onPost('/imports/products').reply(() => new Promise(() => {}));
  await pickFile();

  await expectText('Dosya gönderiliyor · %0');
});

test('an error names its row, column and value, and blocks the import', async () => {
  const error = { row: 7, column: 'C', field: 'unit', value: 'Koli' };
  const report = buildErrorReport({ ...error, code: 'unknown_unit' });
  server.onPost('/imports/products').reply(200, report);
  await pickFile();

  expect(await screen.findByText('Satır 7 · Sütun C · Birim')).toBeTruthy();
  expect(screen.getByText(/“Koli” birimi tanınmadı/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'İçe aktar' })).toBeDisabled();
});

test('mapping a field to another column unmaps the first', async () => {
  server.onPost('/imports/products').reply(200, REPORT);
  await pickFile();

  await pressControl('No: Alınmayacak');
  await pressControl('Ürün kodu', 'radio');

  expect(getLastFormValue('mapping')).toBe(',,code,name');
});

test('an ambiguous number asks for the decimal separator', async () => {
  const error = { row: 2, code: 'ambiguous_number', value: '1.250' };
  const report = buildErrorReport(error, { ambiguousNumber: '1.250' });
  server.onPost('/imports/products').reply(200, report);
  await pickFile();

  await pressControl('Ondalık virgül: 1.234,5', 'radio');

  expect(getLastFormValue('decimalSeparator')).toBe('comma');
});

test('the import is saved with the chosen warehouse', async () => {
  const report = buildErrorReport({ code: 'warehouse_required', field: 'qty' });
  server.onPost('/imports/products').replyOnce(200, report);
  server.onPost('/imports/products').reply(200, REPORT);
  await pickFile();

  await pressControl('Boyahane', 'radio');
  await screen.findByText('Açılış stoku · Ana Depo');
  await pressControl('İçe aktar');

  await expectText('Ürünler aktarıldı');
  expect(getLastFormValue('warehouseId')).toBe('warehouse-2');
});

test('a file over 10 MB is refused without a request', async () => {
  await pickFile({ ...FILE, size: 11 * 1024 * 1024 });

  await expectText(/10 MB sınırını aşıyor/);
  expect(server.history.post).toEqual([]);
});

test('a failed upload is retried without picking the file again', async () => {
  server.onPost('/imports/products').networkErrorOnce();
  server.onPost('/imports/products').reply(200, REPORT);
  await pickFile();

  await pressControl('Tekrar dene');

  await expectText('Sütunlar');
});
