import { getField, getText, openApp, tapControl } from '../support/app';
import { choosePhoto } from '../support/device';
import { test } from '../support/fixtures';
import {
  captureScreen,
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
  await tapControl(page, 'Arızalar', 'tab');
  await captureScreen(page, 'machines-faults');
  await tapControl(page, 'Geçmiş', 'radio');
  await captureScreen(page, 'machines-faults-closed');
  await page
    .getByRole('button', { name: /Giderildi/ })
    .first()
    .click();
  await captureScreen(page, 'machines-fault-resolved');
  await captureRoute(page, 'machines-planned', 'Machines', {
    tab: 'maintenance',
  });
  await tapControl(page, /Lens ve nozul/);
  await captureScreen(page, 'machines-planned-detail');
  await tapControl(page, 'Tamamla');
  await captureScreen(page, 'machines-planned-resolve');
  await tapControl(page, 'Vazgeç');
  await tapControl(page, 'Diğer işlemler');
  await tapControl(page, 'Bakımı iptal et');
  await captureScreen(page, 'machines-planned-cancel');

  const { id } = findMachine('LZ-01');
  await captureStates(page, 'machines-detail', 'MachineDetail', { id });
  await tapControl(page, 'Tümü');
  await captureScreen(page, 'machines-history');
  await tapControl(page, 'Geri');
  await getText(page, 'Bakım ve arıza geçmişi').evaluate(element =>
    element.scrollIntoView(),
  );
  await captureScreen(page, 'machines-detail-end');
  await tapControl(page, 'QR kod');
  await captureScreen(page, 'machines-qr');

  await captureRoute(page, 'machines-detail-fault', 'MachineDetail', {
    id: findMachine('AB-02').id,
  });
  await tapControl(page, 'Düzenle');
  await captureScreen(page, 'machines-form');
  await tapControl(page, 'Bakımda', 'radio');
  await getField(page, 'Açıklama').fill('Conta değişecek');
  await getField(page, 'Açıklama').evaluate(element =>
    element.scrollIntoView(),
  );
  await captureScreen(page, 'machines-form-status');
});

test('machines of a new company', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'machines-empty', 'Machines');
  await tapControl(page, 'Arızalar', 'tab');
  await captureScreen(page, 'machines-faults-empty');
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
  await tapControl(page, 'Yağ kaçağı', 'radio');
  await choosePhoto(page);
  await captureScreen(page, 'machines-fault-report');
  await tapControl(page, 'Bildirimi gönder');
  await captureScreen(page, 'machines-fault-result');
  await captureRoute(page, 'machines-twin-long', 'FactoryTwin');
  await captureRoute(page, 'machines-list-long', 'Machines');
  await captureRoute(page, 'machines-detail-long', 'MachineDetail', {
    id: machine.id,
  });
  await tapControl(page, /^Yağ kaçağı/);
  await captureScreen(page, 'machines-fault-detail');
  await tapControl(page, 'Fotoğraf ekle');
  await captureScreen(page, 'machines-add-photos');

  await openRoute(page, 'MaintenanceForm');
  await getField(page, 'Tekrar aralığı').fill('1,5');
  await tapControl(page, 'Kaydet');
  await captureScreen(page, 'machines-planned-form-error');
});
