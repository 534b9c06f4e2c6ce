import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { buildOrder } from '../../../jest/fixtures/sales';
import { getSentBody } from '../../../jest/sentRequests';
import { expectText, pressControl } from '../../../jest/userActions';
import { addDaysToDate, getToday } from '../../utils/dates';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrderFormScreen } from './OrderFormScreen';
import { OrderListScreen } from './OrderListScreen';

async function renderOrder(component, order, options) {
  server.onGet('/orders/order-1').reply(200, order);
  server.onGet(/^\/(work-orders|sales-receipts)$/).reply(200, buildPage([]));
  renderScreen(component, { params: { id: order.id }, ...options });
  await screen.findByText('Pano Kabini');
}

describe('list', () => {
  test('marks an overdue order', async () => {
    const order = buildOrder({ dueDate: addDaysToDate(getToday(), -2) });
    server.onGet('/orders').reply(200, buildPage([order]));
    renderScreen(OrderListScreen);

    await expectText('2 gün gecikti');
  });

  test('requests the status of the selected tab', async () => {
    server.onGet('/orders').reply(200, buildPage([]));
    renderScreen(OrderListScreen);
    await pressControl('Tamamlanan', 'tab');

    await screen.findByText('Tamamlanan sipariş yok');
    expect(server.history.get.at(-1).params.status).toBe('completed');
  });
});

describe('detail', () => {
  test('offers a work order for the uncovered quantity', async () => {
    await renderOrder(OrderDetailScreen, buildOrder(), {
      otherRoutes: ['WorkOrderForm'],
    });
    await pressControl('İş emri aç · 4 adet');

    await expectText('route: WorkOrderForm');
  });

  test('offers no work order for a product that cannot be produced', async () => {
    await renderOrder(OrderDetailScreen, buildOrder({}, { canProduce: false }));

    expect(screen.queryByText(/İş emri/)).toBeNull();
  });

  test('hides the actions of modules that the member lacks', async () => {
    const member = { isAdmin: false, canApprove: false, modules: ['orders'] };
    await renderOrder(OrderDetailScreen, buildOrder(), { member });

    expect(
      screen.queryByRole('button', { name: /Sevk et|İş emri aç/ }),
    ).toBeNull();
  });

  test('does not offer to cancel a partly shipped order', async () => {
    await renderOrder(OrderDetailScreen, buildOrder());
    await pressControl('Diğer işlemler');

    expect(screen.getByText('Eksik kapat')).toBeOnTheScreen();
    expect(screen.queryByText('Siparişi iptal et')).toBeNull();
  });

  test.each([
    ['close', /^Eksik kapat/, 'Eksik kapat'],
    ['cancel', 'Siparişi iptal et', 'İptal et'],
  ])('sends the reason to %s', async (action, menuLabel, confirmLabel) => {
    const path = `/orders/order-1/${action}`;
    server.onPost(path, { reason: 'Vazgeçildi' }).reply(200, buildOrder());
    await renderOrder(OrderDetailScreen, buildOrder({ status: 'open' }));
    await pressControl('Diğer işlemler');
    await pressControl(menuLabel);
    fireEvent.changeText(screen.getByLabelText('Neden'), 'Vazgeçildi');
    await pressControl(confirmLabel);

    expect(
      await screen.findByText(/^Sipariş (eksik kapatıldı|iptal edildi)$/),
    ).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('requires a line', async () => {
    renderScreen(OrderFormScreen);
    await pressControl('Kaydet');

    await expectText('En az bir ürün ekleyin');
  });

  test.each([
    [[], 1],
    [['order-line-1'], 0],
  ])(
    'with the lines %j in use, offers %i removals',
    async (lineIdsInUse, expectedCount) => {
      await renderOrder(
        OrderFormScreen,
        buildOrder({ lineIdsInUse }, { shippedQty: '0', plannedQty: '0' }),
      );

      expect(screen.queryAllByRole('button', { name: /^Kaldır/ })).toHaveLength(
        expectedCount,
      );
    },
  );

  test('refuses a quantity below what was shipped', async () => {
    await renderOrder(OrderFormScreen, buildOrder());
    fireEvent.changeText(screen.getByLabelText('Miktar'), '119');
    await pressControl('Kaydet');

    await expectText('Sevk edilenden az olamaz');
  });

  test('saves an unchanged line with its id and values', async () => {
    const order = buildOrder({}, { qty: '1234.5' });
    server.onPatch('/orders/order-1').reply(200, order);
    await renderOrder(OrderFormScreen, order);
    await pressControl('Kaydet');

    expect((await getSentBody('patch')).lines).toEqual([
      {
        id: 'order-line-1',
        productId: 'product-1',
        qty: '1234.5',
        unitPrice: '750.00',
      },
    ]);
  });
});

test('the isDue param opens the list on the overdue orders', async () => {
  server.onGet('/orders').reply(200, buildPage([]));
  renderScreen(OrderListScreen, { params: { isDue: true } });
  await screen.findByText('Sonuç bulunamadı');

  expect(server.history.get[0].params).toMatchObject({ overdue: true });
});
