import { getField, getText, openApp, tapControl } from './support/app';
import { choosePhoto, scanValue } from './support/device';
import { expect, test } from './support/fixtures';

const FAULT_COLOR = 'rgb(190, 26, 36)';

function createMachine(api) {
  return api.post('/machines', { code: 'AB-02', name: 'Abkant Pres' });
}

test('acceptance 10: the twin on a second phone follows a fault and its repair', async ({
  page,
  secondPage,
  api,
}) => {
  await createMachine(api);
  await openApp(secondPage, api);
  await tapControl(secondPage, 'Makineler');
  await tapControl(secondPage, 'Fabrika İkizi');
  const tile = secondPage.getByRole('button', { name: /AB-02/ });
  await expect(tile).toContainText('Boşta');

  await openApp(page, api);
  await tapControl(page, 'Makineler');
  await tapControl(page, /Abkant Pres/);
  await tapControl(page, 'Arıza bildir');
  await getField(page, 'Sorun nedir?').fill('Hidrolik yağ kaçağı');
  await tapControl(page, 'Bildirimi gönder');
  await expect(tile.getByText('Arızalı')).toHaveCSS('color', FAULT_COLOR);
  await expect(tile).toContainText('Hidrolik yağ kaçağı');

  await tapControl(page, 'Tamam');
  await tapControl(page, /Hidrolik yağ kaçağı/);
  await tapControl(page, 'Giderildi');
  await tapControl(page, 'Arızayı kapat');
  await expect(tile).toContainText('Boşta');
});

test('a scan and three taps report a fault, here with a photo', async ({
  page,
  api,
}) => {
  const machine = await createMachine(api);
  await openApp(page, api);

  await tapControl(page, 'QR okut');
  await scanValue(page, machine.qrValue);
  await tapControl(page, 'Arıza bildir');
  await choosePhoto(page);
  await tapControl(page, 'Bildirimi gönder');

  await expect(getText(page, 'Arıza bildirildi')).toBeVisible();
  const { items } = await api.get('/maintenance-records');
  expect(items[0].photoKeys).toHaveLength(1);
});
