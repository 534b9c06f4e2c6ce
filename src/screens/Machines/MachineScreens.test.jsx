import { screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { getSentBody } from '../../../jest/sentRequests';
import { enterText, expectText, pressControl } from '../../../jest/userActions';
import { addDaysToDate, formatDate, getToday } from '../../utils/dates';
import { FactoryTwinScreen } from './FactoryTwinScreen';
import { FaultReportScreen } from './FaultReportScreen';
import { MachineDetailScreen } from './MachineDetailScreen';
import { MachineFormScreen } from './MachineFormScreen';
import { MachinesScreen } from './MachinesScreen';
import { MaintenanceDetailScreen } from './MaintenanceDetailScreen';
import { MaintenanceFormScreen } from './MaintenanceFormScreen';
import { MaintenanceHistoryScreen } from './MaintenanceHistoryScreen';

const OPERATOR = { isAdmin: false, modules: ['production'] };
const MACHINE = {
  id: 'machine-1',
  code: 'AB-02',
  name: 'Abkant Pres',
  location: null,
  active: true,
  status: 'idle',
  activeCards: [],
  queuedCards: [],
  queuedCardCount: 0,
  downtimeRecords: [],
  unresolvedRecords: [],
  shifts: [],
};
const FAULT = {
  id: 'record-1',
  no: 'BK-2027-0001',
  kind: 'fault',
  status: 'open',
  description: 'Hidrolik kaçak',
  machine: MACHINE,
  photoKeys: [],
  createdAt: new Date(Date.now() - 80 * 60000).toISOString(),
  resolvedAt: null,
};
const PLANNED = {
  ...FAULT,
  kind: 'planned',
  dueDate: getToday(),
  repeatDays: 30,
};
const FAULTED_MACHINE = {
  ...MACHINE,
  status: 'fault',
  downtimeRecords: [FAULT],
};

function renderTwin(machine) {
  server.onGet('/factory').reply(200, { machines: [machine] });
  renderScreen(FactoryTwinScreen, { otherRoutes: ['MachineDetail'] });
}

function renderRecord(record, member) {
  server.onGet('/maintenance-records/record-1').reply(200, record);
  server.onPost().reply(200, record);
  renderScreen(MaintenanceDetailScreen, { params: { id: record.id }, member });
}

function renderMachineForm(machine) {
  server.onPatch().reply(200, machine);
  server.onGet(`/machines/${machine.id}`).reply(200, machine);
  renderScreen(MachineFormScreen, { params: { id: machine.id } });
}

test('the twin shows the age of a fault', async () => {
  renderTwin(FAULTED_MACHINE);

  await expectText(/^1 sa 2\d dk önce bildirildi$/);
});

test('the twin shows the progress of the active card', async () => {
  const product = { name: 'Pano', unit: 'pcs' };
  const card = { name: 'Büküm', product, goodQty: '148', targetQty: '200' };
  renderTwin({ ...MACHINE, status: 'running', activeCards: [card] });

  await expectText('148 / 200 adet');
});

test('the twin names the quantity that awaits approval', async () => {
  const product = { name: 'Pano', unit: 'pcs' };
  const card = { product, goodQty: '0', pendingQty: '24', targetQty: '200' };
  renderTwin({ ...MACHINE, status: 'running', activeCards: [card] });

  await expectText(/24\sonayda/);
});

test('a tile of the twin opens its machine', async () => {
  renderTwin(MACHINE);
  await pressControl(/Abkant Pres/);

  await expectText('route: MachineDetail');
});

test('the planned list marks overdue maintenance', async () => {
  const record = { ...PLANNED, dueDate: addDaysToDate(getToday(), -3) };
  server.onGet('/maintenance-records').reply(200, buildPage([record]));
  renderScreen(MachinesScreen, { params: { tab: 'maintenance' } });

  await expectText('3 gün gecikti');
});

test('the history names a fault that has no description', async () => {
  const record = { ...FAULT, description: null };
  server.onGet('/maintenance-records').reply(200, buildPage([record]));
  renderScreen(MaintenanceHistoryScreen, { params: { machine: MACHINE } });

  await expectText('Arıza');
});

test('an operator can only report a fault on a machine', async () => {
  server.onGet('/machines/machine-1').reply(200, MACHINE);
  renderScreen(MachineDetailScreen, {
    params: { id: MACHINE.id },
    member: OPERATOR,
  });

  await expectText('Arıza bildir');
  expect(
    screen.queryByRole('button', { name: /Düzenle|Bakım planla/ }),
  ).toBeNull();
});

test('the machine form does not send an unchanged status', async () => {
  renderMachineForm({ ...MACHINE, status: 'running' });
  await pressControl('Kaydet');
  await screen.findByText('route: Home');

  expect(await getSentBody('patch')).not.toHaveProperty('status');
});

test('the machine form warns before it resolves a fault', async () => {
  renderMachineForm(FAULTED_MACHINE);
  await pressControl('Hazır', 'radio');

  expect(
    screen.getByText('Açık arızalar giderildi olarak kapatılır.'),
  ).toBeOnTheScreen();
});

test('a suggestion becomes the description of a fault', async () => {
  server.onPost('/maintenance-records').reply(201, FAULT);
  renderScreen(FaultReportScreen, { params: { machine: MACHINE } });
  await pressControl('Yağ kaçağı', 'radio');
  await pressControl('Bildirimi gönder');
  await screen.findByText('Arıza bildirildi');

  expect(await getSentBody()).toEqual({
    kind: 'fault',
    machineId: MACHINE.id,
    description: 'Yağ kaçağı',
    photoKeys: [],
  });
});

test('an operator cannot resolve a fault', async () => {
  renderRecord(FAULT, OPERATOR);
  await screen.findByText(FAULT.description);

  expect(screen.queryByRole('button', { name: 'Giderildi' })).toBeNull();
});

test('completing repeated maintenance shows the next date first', async () => {
  renderRecord(PLANNED);
  await pressControl('Tamamla');

  expect(
    screen.getByText(formatDate(addDaysToDate(getToday(), 30))),
  ).toBeOnTheScreen();
});

test('cancelling maintenance sends its reason', async () => {
  renderRecord(PLANNED);
  await pressControl('Diğer işlemler');
  await pressControl('Bakımı iptal et');
  await enterText('Neden', 'Satıldı');
  await pressControl('İptal et');
  await screen.findByText('Bakım iptal edildi');

  expect(await getSentBody()).toEqual({ reason: 'Satıldı' });
});

test('the repeat interval is sent as a number', async () => {
  server.onPatch().reply(200, PLANNED);
  server.onGet(`/maintenance-records/${PLANNED.id}`).reply(200, PLANNED);
  renderScreen(MaintenanceFormScreen, { params: { id: PLANNED.id } });
  await enterText('Tekrar aralığı', '45');
  await pressControl('Kaydet');
  await screen.findByText('route: Home');

  expect((await getSentBody('patch')).repeatDays).toBe(45);
});

test.each([
  [0, 'Henüz makine yok', []],
  [1, MACHINE.name, [MACHINE]],
])(
  'the list offers %i label buttons beside "%s"',
  async (expectedCount, text, machines) => {
    server.onGet('/machines').reply(200, buildPage(machines));
    renderScreen(MachinesScreen);
    await screen.findByText(text);

    expect(screen.queryAllByLabelText('QR etiketlerini yazdır')).toHaveLength(
      expectedCount,
    );
  },
);

test('a running machine cannot be deactivated', async () => {
  renderMachineForm({ ...MACHINE, status: 'running', activeCards: [{}] });

  expect(await screen.findByRole('switch')).toBeDisabled();
});

test('a faulted machine can be deactivated once it is set to ready', async () => {
  renderMachineForm(FAULTED_MACHINE);

  await pressControl('Hazır', 'radio');

  expect(screen.getByRole('switch')).toBeEnabled();
});

test('an inactive machine cannot be set to faulted', async () => {
  renderMachineForm({ ...MACHINE, active: false });

  expect(await screen.findByRole('radio', { name: 'Arızalı' })).toBeDisabled();
});
