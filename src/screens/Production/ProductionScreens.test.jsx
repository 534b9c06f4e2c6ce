import { screen } from '@testing-library/react-native';
import {
  buildCard,
  buildEntry,
  buildWorkOrder,
  PRODUCT,
} from '../../../jest/fixtures/production';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { getSentBody } from '../../../jest/sentRequests';
import { enterText, expectText, pressControl } from '../../../jest/userActions';
import { OperationCardScreen } from './OperationCardScreen';
import { ProductionEntriesScreen } from './ProductionEntriesScreen';
import { ProductionEntryScreen } from './ProductionEntryScreen';
import { ProductionScreen } from './ProductionScreen';
import { WorkOrderDetailScreen } from './WorkOrderDetailScreen';
import { WorkOrderFormScreen } from './WorkOrderFormScreen';

const OPERATOR = { isAdmin: false, canApprove: false, modules: ['production'] };

/** Presses the last match, which is the one in an open sheet. */

function renderRecord(component, path, record, options) {
  server.onGet(`${path}/${record.id}`).reply(200, record);
  renderScreen(component, { params: { id: record.id }, ...options });
}

describe('approvals', () => {
  function renderApprovals(...entries) {
    server.onGet('/production-entries').reply(200, buildPage(entries));
    server
      .onGet('/production-entries/pending-count')
      .reply(200, { count: entries.length });
    renderScreen(ProductionScreen, { params: { tab: 'approvals' } });
  }

  test('an earlier card says that output enters stock later', async () => {
    renderApprovals(buildEntry({ isLastCard: false }));

    await expectText('Ürün stoka son operasyonda girer.');
  });

  test('an empty list leads to the operation cards', async () => {
    server.onGet('/production-entries').reply(200, buildPage([]));
    renderScreen(ProductionEntriesScreen, { otherRoutes: ['Production'] });
    await pressControl('Operasyon kartlarını aç');

    await expectText('route: Production');
  });

  test('a shortfall shows before the tap', async () => {
    const [effect] = buildEntry().nextEffects;
    renderApprovals(
      buildEntry({ nextEffects: [{ ...effect, availableQty: '7' }] }),
    );

    await expectText('DKP Sac · Ana Depo: gereken 12 kg, mevcut 7 kg');
  });

  test.each([
    [false, true],
    [true, false],
  ])(
    'with allowNegativeStock %s, a shortfall disables approval: %s',
    async (allowNegativeStock, disabled) => {
      const [effect] = buildEntry().nextEffects;
      const entry = buildEntry({
        nextEffects: [{ ...effect, availableQty: '7' }],
      });
      renderRecord(ProductionEntryScreen, '/production-entries', entry, {
        member: { company: { allowNegativeStock } },
      });

      expect(
        await screen.findByRole('button', { name: 'Onayla', disabled }),
      ).toBeOnTheScreen();
    },
  );

  test('a joint approval sends only the selected entries', async () => {
    server
      .onGet('/production-entries/approval-preview')
      .reply(200, { effects: [] });
    server.onPost('/production-entries/approve').reply(200, { effects: [] });
    renderApprovals(buildEntry(), buildEntry({ id: 'entry-2', goodQty: '9' }));
    await pressControl('Toplu onay');
    await pressControl(/9 adet sağlam/, 'checkbox');
    await pressControl('Onayla (1)');
    await screen.findByText('Stok değişmez.');
    await pressControl('Onayla');

    await expectText('1 kayıt stoka işlendi');
    expect(await getSentBody()).toEqual({ entryIds: ['entry-2'] });
  });

  test('an operator starts on the cards and has no approvals tab', async () => {
    server.onGet('/operation-cards').reply(200, buildPage([buildCard()]));
    renderScreen(ProductionScreen, { member: OPERATOR });

    await expectText('Büküm');
    expect(screen.queryByText('Onaylar')).toBeNull();
  });
});

describe('operation card', () => {
  const renderCard = values =>
    renderRecord(OperationCardScreen, '/operation-cards', buildCard(values));

  test('an entry carries the default operator and the scrap reason', async () => {
    server.onPost('/production-entries').reply(201, buildEntry());
    renderCard();
    await pressControl('+5');
    await enterText('Fire (adet)', '1');
    await pressControl('Ölçü hatası', 'radio');
    await pressControl('Onaya gönder');

    await expectText('Onaya gönderildi');
    expect(await getSentBody()).toEqual({
      cardId: 'card-1',
      goodQty: '5',
      scrapQty: '1',
      scrapReason: 'dimension',
      operatorId: 'person-1',
    });
  });

  test('an empty entry is not sent', async () => {
    renderCard();
    await pressControl('Onaya gönder');

    await expectText('Sağlam veya fire miktarı girin');
    expect(server.history.post).toEqual([]);
  });

  test('the remaining quantity excludes pending entries', async () => {
    renderCard({ goodQty: '3', pendingQty: '4' });
    await pressControl('Kalanın tümü');

    expect(screen.getByLabelText('Sağlam (adet)')).toHaveDisplayValue('3');
  });

  test.each([
    ['the target', {}, 'Hedef 2 adet aşılıyor'],
    [
      'the previous card',
      {
        targetQty: '20',
        previousCard: buildCard({ name: 'Kesim', goodQty: '8' }),
      },
      'Önceki operasyondan (Kesim) yalnızca 8 adet sağlam çıktı',
    ],
  ])('passing %s warns', async (_, values, expectedWarning) => {
    renderCard(values);
    await enterText('Sağlam (adet)', '12');

    await expectText(expectedWarning);
  });

  test('a card on a faulted machine offers no start', async () => {
    renderCard({ hasMachineFault: true });

    await expectText('Makine arızalı');
    expect(screen.queryByText('Başlat')).toBeNull();
  });

  test('a card of a closed work order has no form', async () => {
    renderCard({ status: 'done', workOrderStatus: 'done' });

    await expectText('Kapandı');
    expect(screen.queryByText('Onaya gönder')).toBeNull();
  });
});

describe('entry', () => {
  const renderEntry = (values, options) =>
    renderRecord(
      ProductionEntryScreen,
      '/production-entries',
      buildEntry(values),
      options,
    );

  test('its submitter can withdraw it', async () => {
    server
      .onPost('/production-entries/entry-1/withdraw')
      .reply(200, buildEntry({ status: 'withdrawn' }));
    renderEntry({ memberId: 'member-1' }, { member: OPERATOR });
    await pressControl('Geri çek');
    await pressControl('Geri çek');

    await expectText('Kayıt geri çekildi');
  });

  test('an approver withdraws their own entry from the menu', async () => {
    server
      .onPost('/production-entries/entry-1/withdraw')
      .reply(200, buildEntry({ status: 'withdrawn' }));
    renderEntry({ memberId: 'member-1' });
    await pressControl('Diğer işlemler');
    await pressControl('Geri çek');
    await pressControl('Geri çek');

    await expectText('Kayıt geri çekildi');
  });

  test('a reversal sends its reason', async () => {
    server
      .onPost('/production-entries/entry-1/reverse')
      .reply(200, buildEntry({ status: 'reversed' }));
    renderEntry({ status: 'approved' });
    await pressControl('Ters kayıt yap');
    await enterText('Neden', 'Yanlış kart');
    await pressControl('Ters kayıt yap');

    await expectText('Ters kayıt yapıldı');
    expect(await getSentBody()).toEqual({ reason: 'Yanlış kart' });
  });

  test('the history shows the reason of a rejection', async () => {
    const entry = buildEntry({ status: 'rejected', rejectReason: 'Eksik' });
    server.onGet('/production-entries').reply(200, buildPage([entry]));
    renderScreen(ProductionEntriesScreen);

    await expectText('Eksik');
  });
});

describe('work order', () => {
  const renderDetail = values =>
    renderRecord(WorkOrderDetailScreen, '/work-orders', buildWorkOrder(values));

  test('the detail shows the material shortage', async () => {
    renderDetail();

    await expectText('8 eksik');
    await expectText('Eldeki malzemeyle 6 adet üretilebilir');
  });

  test('an approved entry removes cancellation from the menu', async () => {
    renderDetail({ hasApprovedEntries: true });
    await pressControl('Diğer işlemler');

    await expectText('Eksik kapat');
    expect(screen.queryByText('İptal et')).toBeNull();
  });

  test('closing short needs a reason', async () => {
    renderDetail();
    await pressControl('Diğer işlemler');
    await pressControl(/Eksik kapat/);
    await pressControl('Eksik kapat');

    await expectText('Bu alanı doldurun');
    expect(server.history.post).toEqual([]);
  });

  test('the form keeps its order line and the previous warehouses', async () => {
    const warehouses = [
      { id: 'warehouse-1', name: 'Ana Depo' },
      { id: 'warehouse-2', name: 'Mamul Deposu' },
    ];
    server.onGet('/lookups/warehouses').reply(200, buildPage(warehouses));
    server.onGet('/work-orders').reply(200, buildPage([buildWorkOrder()]));
    server.onPost('/work-orders').reply(201, buildWorkOrder());
    renderScreen(WorkOrderFormScreen, {
      params: { product: PRODUCT, qty: '10', orderLineId: 'line-1' },
      otherRoutes: ['WorkOrderDetail'],
    });
    await screen.findByText('Mamul Deposu');
    await pressControl('İş emri aç');

    await expectText('route: WorkOrderDetail');
    expect(await getSentBody()).toMatchObject({
      orderLineId: 'line-1',
      warehouseId: 'warehouse-1',
      outputWarehouseId: 'warehouse-2',
    });
  });
});
