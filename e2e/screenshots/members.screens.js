import { createCompany, signIn } from '../support/api';
import { getField, getText, openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import { createMember } from '../support/members';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
} from './capture';

const LONG_NAME =
  'Örnek Kalite Kontrol ve Sevkiyat Bölümü Gece Vardiyası Sorumlu Yardımcısı Vekili';

test('members of the demo company', async ({ page }) => {
  await openDemo(page);
  await captureStates(page, 'members-list', 'Members');
  await tapControl(page, /Örnek Ustabaşı/);
  await captureScreen(page, 'members-form');
  await tapControl(page, 'Pasife al');
  await captureScreen(page, 'members-deactivate');
  await captureRoute(page, 'members-invites-empty', 'Members', {
    tab: 'invites',
  });
});

test('invites', async ({ page, api }) => {
  const modules = ['orders', 'stock', 'machines', 'personnel', 'reports'];
  const member = await createMember(api, { name: LONG_NAME, modules });
  await api.patch(`/members/${member.memberId}`, { active: false });
  await openApp(page, api);
  await captureRoute(page, 'members-list-long', 'Members');
  await tapControl(page, /Örnek Yönetici/);
  await captureScreen(page, 'members-last-admin');
  await tapControl(page, 'Geri');
  await tapControl(page, 'Davet et');
  await getField(page, 'E-posta').fill('depo.sorumlusu@example.com');
  await tapControl(page, 'Depo Sorumlusu', 'radio');
  await captureScreen(page, 'members-invite');
  await tapControl(page, 'Daveti gönder');
  await getText(page, 'Bekliyor').waitFor();
  await captureScreen(page, 'members-invites');
  await getText(page, 'Davet gönderildi').waitFor({ state: 'hidden' });
  await tapControl(page, 'Daveti geri al');
  await captureScreen(page, 'members-revoke');
});

test('profile', async ({ page, api }) => {
  const otherApi = await createCompany();
  await otherApi.patch('/company', { name: 'Örnek Plastik' });
  await otherApi.post('/invites', { email: api.email, modules: ['stock'] });
  await openApp(page, api);
  await captureRoute(page, 'members-profile', 'Profile');
  const sheetButtons = {
    rename: 'Adınızı düzenleyin',
    'sign-out': 'Çıkış yap',
    delete: 'Hesabımı sil',
  };
  for (const [name, button] of Object.entries(sheetButtons)) {
    await tapControl(page, button);
    await captureScreen(page, `members-${name}`);
    await tapControl(page, 'Kapat');
  }
  await tapControl(page, 'Geri');
  await tapControl(page, 'Firma: Örnek Metal');
  await captureScreen(page, 'members-companies');
  await tapControl(page, /^Örnek Plastik/);
  await captureScreen(page, 'members-join-another');
  await captureRoute(page, 'members-settings', 'CompanySettings');
  await captureRoute(page, 'members-new-company', 'CompanyForm');
});

test('join', async ({ page, api }) => {
  const invitee = await signIn();
  await api.post('/invites', {
    email: invitee.email,
    modules: ['stock', 'purchasing', 'subcontracting'],
  });
  await openApp(page, invitee);
  await getText(page, 'Firmaya katılın').waitFor();
  await captureScreen(page, 'members-join');
  await tapControl(page, 'Daveti reddet');
  await captureScreen(page, 'members-decline');
});
