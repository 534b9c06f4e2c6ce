import { getField, getText, openApp, tap } from '../support/app';
import { choosePhoto } from '../support/device';
import { test } from '../support/fixtures';
import {
  capture,
  captureRoute,
  captureStates,
  openDemo,
  openRoute,
} from './capture';

const LONG_NAME =
  'Çift tablalı otomatik yüklemeli yüksek güçlü fiber lazer kesim tezgahı no. 12345';

test('machines of the demo company', async ({ page }) => {
  const api = await openDemo(page);
  const { machines } = await api.get('/factory');
  const findMachine = code => machines.find(machine => machine.code === code);

  await captureStates(page, 'machines-twin', 'FactoryTwin');
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.getByText('Fiber Lazer').hover();
  await page.screenshot({ path: 'screenshots/1024/machines-twin.png' });

  await captureRoute(page, 'machines-list', 'Machines');
  await tap(page, 'Arızalar', 'tab');
  await capture(page, 'machines-faults');
  await tap(page, 'Geçmiş', 'radio');
  await capture(page, 'machines-faults-closed');
  await page
    .getByRole('button', { name: /Giderildi/ })
    .first()
    .click();
  await capture(page, 'machines-fault-resolved');
  await captureRoute(page, 'machines-planned', 'Machines', {
    tab: 'maintenance',
  });
  await tap(page, /Lens ve nozul/);
  await capture(page, 'machines-planned-detail');
  await tap(page, 'Tamamla');
  await capture(page, 'machines-planned-resolve');
  await tap(page, 'Vazgeç');
  await tap(page, 'Diğer işlemler');
  await tap(page, 'Bakımı iptal et');
  await capture(page, 'machines-planned-cancel');

  const { id } = findMachine('LZ-01');
  await captureStates(page, 'machines-detail', 'MachineDetail', { id });
  await tap(page, 'Tümü');
  await capture(page, 'machines-history');
  await tap(page, 'Geri');
  await getText(page, 'Bakım ve arıza geçmişi').evaluate(element =>
    element.scrollIntoView(),
  );
  await capture(page, 'machines-detail-end');
  await tap(page, 'QR kod');
  await capture(page, 'machines-qr');

  await captureRoute(page, 'machines-detail-fault', 'MachineDetail', {
    id: findMachine('AB-02').id,
  });
  await tap(page, 'Düzenle');
  await capture(page, 'machines-form');
  await tap(page, 'Bakımda', 'radio');
  await getField(page, 'Açıklama').fill('Conta değişecek');
  await getField(page, 'Açıklama').evaluate(element =>
    element.scrollIntoView(),
  );
  await capture(page, 'machines-form-status');
});

test('machines of a new company', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'machines-empty', 'Machines');
  await tap(page, 'Arızalar', 'tab');
  await capture(page, 'machines-faults-empty');
  await captureRoute(page, 'machines-twin-empty', 'FactoryTwin');

  const machine = await api.post('/machines', {
    code: 'LAZER-KESİM-HATTI-2027-0001',
    name: LONG_NAME,
    model: LONG_NAME,
    location: LONG_NAME,
    status: 'fault',
    statusNote: LONG_NAME,
  });
  await captureRoute(page, 'machines-history-empty', 'MaintenanceHistory', {
    machine: await api.post('/machines', {
      code: 'GY-01',
      name: 'Giyotin Makas',
    }),
  });
  await openRoute(page, 'FaultReport', { machine });
  await tap(page, 'Yağ kaçağı', 'radio');
  await choosePhoto(page);
  await capture(page, 'machines-fault-report');
  await tap(page, 'Bildirimi gönder');
  await capture(page, 'machines-fault-result');
  await captureRoute(page, 'machines-twin-long', 'FactoryTwin');
  await captureRoute(page, 'machines-list-long', 'Machines');
  await captureRoute(page, 'machines-detail-long', 'MachineDetail', {
    id: machine.id,
  });
  await tap(page, /^Yağ kaçağı/);
  await capture(page, 'machines-fault-detail');
  await tap(page, 'Fotoğraf ekle');
  await capture(page, 'machines-add-photos');

  await openRoute(page, 'MaintenanceForm');
  await getField(page, 'Tekrar aralığı').fill('1,5');
  await tap(page, 'Kaydet');
  await capture(page, 'machines-planned-form-error');
});
