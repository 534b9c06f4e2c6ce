import { createCompany, signIn } from '../support/api';
import { getField, getText, openApp, tap } from '../support/app';
import { test } from '../support/fixtures';
import { createMember } from '../support/members';
import { capture, captureRoute, captureStates, openDemo } from './capture';

const LONG_NAME =
  'Örnek Kalite Kontrol ve Sevkiyat Bölümü Gece Vardiyası Sorumlu Yardımcısı Vekili';

test('members of the demo company', async ({ page }) => {
  await openDemo(page);
  await captureStates(page, 'members-list', 'Members');
  await tap(page, /Örnek Ustabaşı/);
  await capture(page, 'members-form');
  await tap(page, 'Pasife al');
  await capture(page, 'members-deactivate');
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
  await tap(page, 'Davet et');
  await getField(page, 'E-posta').fill('depo.sorumlusu@example.com');
  await tap(page, 'Depo Sorumlusu', 'radio');
  await capture(page, 'members-invite');
  await tap(page, 'Daveti gönder');
  await getText(page, 'Bekliyor').waitFor();
  await capture(page, 'members-invites');
  await getText(page, 'Davet gönderildi').waitFor({ state: 'hidden' });
  await tap(page, 'Daveti geri al');
  await capture(page, 'members-revoke');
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
    await tap(page, button);
    await capture(page, `members-${name}`);
    await tap(page, 'Kapat');
  }
  await tap(page, 'Geri');
  await tap(page, 'Firma: Örnek Metal');
  await capture(page, 'members-companies');
  await tap(page, /^Örnek Plastik/);
  await capture(page, 'members-join-another');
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
  await capture(page, 'members-join');
  await tap(page, 'Daveti reddet');
  await capture(page, 'members-decline');
});
