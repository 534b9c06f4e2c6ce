import { act, screen, userEvent } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { expectText, pressControl } from '../../../jest/userActions';
import { usePushNotifications } from '../../hooks/usePushNotifications';
import { getToday } from '../../utils/dates';
import { NotificationsScreen } from '../Notifications/NotificationsScreen';
import { HomeScreen } from './HomeScreen';

const HOME = {
  counts: { criticalStock: 3, pendingApprovals: 4, openFaults: 1 },
  unreadCount: 0,
  dueGroups: [],
  setupSteps: null,
};
const ALERT = {
  id: 'notification-1',
  title: 'Kritik stok',
  body: 'DKP Sac',
  refType: 'product',
  refId: 'product-1',
};

function replyWithHome(values) {
  server.onGet('/home').reply(200, { ...HOME, ...values });
}

function listPostedUrls() {
  return server.history.post.map(request => request.url);
}

describe('Home', () => {
  test('a count opens its list', async () => {
    replyWithHome();
    renderScreen(HomeScreen, { otherRoutes: ['Production'] });
    await pressControl('Onay bekleyen: 4');

    await expectText('route: Production');
  });

  test('a stock-only member has no other count', async () => {
    replyWithHome({ counts: { criticalStock: 3 } });
    const member = { isAdmin: false, canApprove: false, modules: ['stock'] };
    renderScreen(HomeScreen, { member });
    await screen.findByRole('button', { name: 'Kritik stok: 3' });

    expect(screen.queryByText(/Onay bekleyen|Açık arıza/)).toBeNull();
  });

  test('the tiles stay usable when the request fails', async () => {
    server.onGet('/home').networkError();
    renderScreen(HomeScreen, { otherRoutes: ['Stock'] });
    await screen.findByText('Özet yüklenemedi');
    await pressControl('Stok');

    await expectText('route: Stock');
  });

  test("an admin's tiles wait for the checklist that would move them", async () => {
    server.onGet('/home').reply(() => new Promise(() => {}));
    renderScreen(HomeScreen);
    await screen.findByRole('progressbar');

    expect(screen.queryByRole('button', { name: 'Stok' })).toBeNull();
  });

  test("another member's tiles work while Home loads", async () => {
    server.onGet('/home').reply(() => new Promise(() => {}));
    const member = { isAdmin: false, modules: ['stock'] };
    renderScreen(HomeScreen, { member, otherRoutes: ['Stock'] });
    await pressControl('Stok');

    await expectText('route: Stock');
  });

  test('a delivery due today opens its purchase', async () => {
    const document = {
      id: 'purchase-1',
      no: 'SA-1',
      accountName: 'Örnek Sac',
      dueDate: getToday(),
      remainingLineCount: 2,
    };
    replyWithHome({
      dueGroups: [
        { refType: 'purchase', totalCount: 1, documents: [document] },
      ],
    });
    renderScreen(HomeScreen, { otherRoutes: ['PurchaseDetail'] });
    await pressControl(/SA-1 bugün bekleniyor/);

    await expectText('route: PurchaseDetail');
  });

  test('an open operation card opens its screen', async () => {
    const card = {
      id: 'card-1',
      name: 'Büküm',
      status: 'active',
      workOrderNo: 'IE-1',
      product: { name: 'Pano Gövdesi', unit: 'pcs' },
      targetQty: '60',
      goodQty: '44',
      pendingQty: '0',
    };
    replyWithHome({ openCards: [card] });
    renderScreen(HomeScreen, { otherRoutes: ['OperationCard'] });
    await pressControl(/Büküm/);

    await expectText('route: OperationCard');
  });

  test('a shift names its first four persons and counts the others', async () => {
    const crew = {
      name: 'Sabah',
      date: getToday(),
      startsAt: `${getToday()}T05:00:00Z`,
      endsAt: `${getToday()}T13:00:00Z`,
      personNames: ['A', 'B', 'C', 'D', 'E', 'F'],
    };
    replyWithHome({ shiftCrews: [crew] });
    renderScreen(HomeScreen);

    await expectText(/A, B, C, D ve 2 kişi daha/);
  });

  test('the checklist leads to the product import', async () => {
    replyWithHome({
      setupSteps: { products: false, stock: false, recipe: false, team: true },
    });
    renderScreen(HomeScreen, { otherRoutes: ['Import'] });
    await pressControl('Ürünlerinizi ekleyin');
    await pressControl(/Excel'den aktar/);

    await expectText('route: Import');
  });
});

describe('the inbox', () => {
  beforeEach(() => {
    const items = [
      { ...ALERT, createdAt: '2026-03-02T21:30:00Z' },
      {
        ...ALERT,
        id: 'notification-2',
        title: 'Arıza',
        read: true,
        createdAt: '2026-03-02T20:30:00Z',
      },
      {
        ...ALERT,
        id: 'notification-3',
        title: 'Teslimat',
        read: true,
        createdAt: '2026-03-02T08:00:00Z',
      },
    ];
    replyWithHome({ unreadCount: 1 });
    server.onGet('/notifications').reply(200, buildPage(items));
    server.onPost().reply(200, {});
    renderScreen(NotificationsScreen, { otherRoutes: ['ProductDetail'] });
  });

  test('has one heading for each day in Istanbul', async () => {
    const headings = await screen.findAllByText(/\.2026$/);

    expect(headings.map(heading => heading.props.children)).toEqual([
      '03.03.2026',
      '02.03.2026',
    ]);
  });

  test('opens the record of a pressed notification and marks it read', async () => {
    await userEvent.press(await screen.findByText('Kritik stok'));
    await screen.findByText('route: ProductDetail');

    expect(listPostedUrls()).toEqual(['/notifications/notification-1/read']);
  });

  test('marks all notifications read', async () => {
    await pressControl('Tümünü okundu say');

    expect(listPostedUrls()).toEqual(['/notifications/read-all']);
  });
});

describe('a system notification', () => {
  let services;

  function HomeWithPush(props) {
    usePushNotifications();
    return <HomeScreen {...props} />;
  }

  function pressNotification(companyId) {
    const [handlePress] = services.notifications.onOpen.mock.lastCall;
    return act(async () => handlePress({ ...ALERT, companyId }));
  }

  beforeEach(async () => {
    replyWithHome();
    ({ services } = renderScreen(HomeWithPush, {
      otherRoutes: ['ProductDetail'],
    }));
    await screen.findByRole('button', { name: 'Kritik stok: 3' });
  });

  test('is displayed for a push message', () => {
    const [handleMessage] = services.pushService.onMessage.mock.lastCall;
    handleMessage(ALERT);

    expect(services.notifications.display).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Kritik stok', body: 'DKP Sac' }),
    );
  });

  test('opens its record when pressed', async () => {
    await pressNotification('company-1');

    await expectText('route: ProductDetail');
  });

  test('of a company that the user has left opens nothing', async () => {
    await pressNotification('company-2');

    expect(screen.queryByText('route: ProductDetail')).toBeNull();
  });
});
