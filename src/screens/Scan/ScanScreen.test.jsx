import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeServices, readCode } from '../../../jest/fakeServices';
import { renderScreen, server } from '../../../jest/renderScreen';
import { pressControl } from '../../../jest/userActions';
import { ScanScreen } from './ScanScreen';

const PRODUCT_ID = '00000000-0000-4000-8000-000000000001';
const QR_VALUE = `tezgah:product:${PRODUCT_ID}`;
const PRODUCT_RESULT = { refType: 'product', refId: PRODUCT_ID };

let navigation;

function renderScan({ cameraStatus = 'ready', ...options } = {}) {
  const scanner = {
    ...createFakeServices().scanner,
    useCamera: () => ({ status: cameraStatus, hasTorch: true }),
  };
  function Subject(props) {
    navigation = props.navigation;
    return <ScanScreen {...props} />;
  }
  const otherRoutes = ['ProductDetail', 'PurchaseReceive'];
  renderScreen(Subject, { services: { scanner }, otherRoutes, ...options });
}

function getCamera() {
  return screen.getByTestId('camera', { includeHiddenElements: true });
}

function listOpenedRoutes() {
  return navigation
    .getState()
    .routes.slice(2)
    .map(route => route.name);
}

async function openProductAndReturn() {
  server.onGet('/scan').reply(200, PRODUCT_RESULT);
  renderScan();
  await readCode(QR_VALUE);
  await screen.findByText('route: ProductDetail');
  act(() => navigation.popTo('Subject'));
}

function advanceClock(milliseconds) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + milliseconds);
}

afterEach(() => Date.now.mockRestore?.());

test('one value reported ten times navigates once', async () => {
  server.onGet('/scan').reply(200, PRODUCT_RESULT);
  renderScan();
  for (let frame = 0; frame < 10; frame++) {
    await act(async () => getCamera().props.onRead(QR_VALUE));
  }
  await screen.findByText('route: ProductDetail');

  expect(listOpenedRoutes()).toEqual(['ProductDetail']);
  expect(server.history.get).toHaveLength(1);
});

test('the camera is off while a record is open', async () => {
  server.onGet('/scan').reply(200, PRODUCT_RESULT);
  renderScan();
  await readCode(QR_VALUE);
  await screen.findByText('route: ProductDetail');

  expect(getCamera().props.isActive).toBe(false);
});

test('scanning resumes on return', async () => {
  await openProductAndReturn();
  await readCode('HM-002');

  expect(await screen.findByText('route: ProductDetail')).toBeOnTheScreen();
});

test('on return, the code still in view waits two seconds', async () => {
  advanceClock(0);
  await openProductAndReturn();
  advanceClock(1900);
  await readCode(QR_VALUE);
  expect(server.history.get).toHaveLength(1);

  advanceClock(100);
  await readCode(QR_VALUE);
  expect(await screen.findByText('route: ProductDetail')).toBeOnTheScreen();
});

test('an unknown code that stays in view is sent once', async () => {
  server.onGet('/scan').reply(404, { code: 'unknown_code' });
  renderScan();
  for (let frame = 0; frame < 5; frame++) {
    advanceClock(1000);
    await readCode('https://example.com');
    await screen.findByText('Bilinmeyen kod');
  }

  expect(server.history.get).toHaveLength(1);
});

test('a code of a module that the member lacks shows a permission message', async () => {
  server.onGet('/scan').reply(403, { code: 'module_required' });
  renderScan();
  await readCode(QR_VALUE);

  expect(
    await screen.findByText('Bu kaydı açma yetkiniz yok'),
  ).toBeOnTheScreen();
});

test('a purchase order opens its goods receipt', async () => {
  server.onGet('/scan').reply(200, { refType: 'purchase', refId: 'id-1' });
  renderScan();
  await readCode('SA-2027-0001');

  expect(await screen.findByText('route: PurchaseReceive')).toBeOnTheScreen();
});

test('without the server, a QR value still opens its record', async () => {
  server.onGet('/scan').networkError();
  renderScan();
  await readCode(QR_VALUE);

  expect(await screen.findByText('route: ProductDetail')).toBeOnTheScreen();
});

test('a failed lookup can be retried', async () => {
  server.onGet('/scan').networkErrorOnce();
  server.onGet('/scan').reply(200, PRODUCT_RESULT);
  renderScan();
  await readCode('HM-001');
  await screen.findByText('Sunucuya ulaşılamıyor');
  await pressControl('Tekrar dene');

  expect(await screen.findByText('route: ProductDetail')).toBeOnTheScreen();
});

test('several codes in one frame show the ambiguity hint', () => {
  renderScan();
  act(() => getCamera().props.onAmbiguousRead());

  expect(screen.getByText('Birden çok kod görünüyor')).toBeOnTheScreen();
});

test('the torch button lights the torch', async () => {
  renderScan();
  await pressControl('Feneri aç');

  expect(getCamera().props.isTorchOn).toBe(true);
});

test.each([
  ['denied', 'Kamera izni kapalı'],
  ['absent', 'Kamera bulunamadı'],
])('with the camera %s, a code is typed', async (cameraStatus, title) => {
  server.onGet('/scan').reply(200, PRODUCT_RESULT);
  renderScan({ cameraStatus });
  expect(screen.getByText(title)).toBeOnTheScreen();
  await userEvent.paste(screen.getByLabelText('Kod veya belge no'), 'HM-001 ');
  await pressControl('Bul');

  expect(await screen.findByText('route: ProductDetail')).toBeOnTheScreen();
  expect(server.history.get[0].params.value).toBe('HM-001');
});

test('a camera failure falls back to manual entry', () => {
  renderScan();
  act(() => getCamera().props.onError(new Error('camera is in use')));

  expect(screen.getByText('Kamera açılamadı')).toBeOnTheScreen();
  expect(screen.getByLabelText('Kod veya belge no')).toBeOnTheScreen();
});
