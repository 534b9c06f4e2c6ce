import { screen, waitFor } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { getSentBody } from '../../../jest/sentRequests';
import { enterText, expectText, pressControl } from '../../../jest/userActions';
import { useSessionStore } from '../../store/sessionStore';
import { CodeEntryScreen } from '../Auth/CodeEntryScreen';
import { OnboardingScreen } from '../Auth/OnboardingScreen';
import { SignInScreen } from '../Auth/SignInScreen';
import { CompanyFormScreen } from '../Profile/CompanyFormScreen';
import { CompanySettingsScreen } from '../Profile/CompanySettingsScreen';
import { JoinScreen } from '../Profile/JoinScreen';
import { ProfileScreen } from '../Profile/ProfileScreen';
import { InviteFormScreen } from './InviteFormScreen';
import { MemberFormScreen } from './MemberFormScreen';
import { MembersScreen } from './MembersScreen';

const OPERATOR = {
  id: 'member-2',
  name: 'Örnek Usta',
  email: 'usta@example.com',
  modules: ['production'],
  isAdmin: false,
  canApprove: false,
  active: true,
};
const INVITE = {
  ...OPERATOR,
  id: 'invite-1',
  companyName: 'Örnek Plastik',
  createdAt: '2026-03-02T08:00:00Z',
};

describe('the invite form', () => {
  async function sendInvite(choiceName, choiceRole) {
    await enterText('E-posta', OPERATOR.email);
    await pressControl(choiceName, choiceRole);
    await pressControl('Daveti gönder');
  }

  beforeEach(() => {
    renderScreen(InviteFormScreen, { otherRoutes: ['Members'] });
  });

  test.each([
    ['Operatör', 'radio', { modules: ['production'], canApprove: false }],
    ['Üretim', 'checkbox', { modules: ['production'], canApprove: true }],
    ['Yönetici', 'radio', { isAdmin: true }],
  ])('sends the permissions of the %s %s', async (name, role, expected) => {
    server.onPost('/invites').reply(201, INVITE);
    await sendInvite(name, role);
    await screen.findByText('route: Members');

    expect(await getSentBody()).toMatchObject(expected);
  });

  test('requires a module', async () => {
    await enterText('E-posta', OPERATOR.email);
    await pressControl('Daveti gönder');

    await expectText('Bir görev ya da en az bir bölüm seçin');
  });
});

describe('the members screen', () => {
  beforeEach(() => {
    server.onGet('/members').reply(200, buildPage([OPERATOR]));
    server.onGet('/invites').reply(200, buildPage([INVITE]));
    renderScreen(MembersScreen);
  });

  test("names the preset that matches a member's permissions", async () => {
    await expectText('Operatör');
  });

  test('revokes an invite after a confirmation', async () => {
    server.onPost('/invites/invite-1/revoke').reply(200, INVITE);
    await pressControl(/Davetler/, 'tab');
    await pressControl('Daveti geri al');
    await pressControl('Daveti geri al');

    await expectText('Davet geri alındı');
  });
});

describe('the member form', () => {
  function renderForm(member = OPERATOR) {
    server.onGet('/members/member-2').reply(200, member);
    renderScreen(MemberFormScreen, { params: { id: member.id } });
  }

  async function saveChoice(name, role) {
    server.onPatch('/members/member-2').reply(200, OPERATOR);
    await pressControl(name, role);
    await pressControl('Kaydet');
    await screen.findByText('route: Home');
    return getSentBody('patch');
  }

  test('sends only the permission that was changed', async () => {
    renderForm();

    expect(await saveChoice('Stok', 'checkbox')).toEqual({
      grantedModules: ['stock'],
      revokedModules: [],
    });
  });

  test('does not let a new operator approve', async () => {
    renderForm({ ...OPERATOR, modules: ['stock'] });

    expect(await saveChoice('Operatör', 'radio')).toEqual({
      grantedModules: ['production'],
      revokedModules: ['stock'],
      canApprove: false,
    });
  });

  test('deactivates the member after a confirmation', async () => {
    renderForm();
    server.onPatch('/members/member-2').reply(200, OPERATOR);
    await pressControl('Pasife al');
    await pressControl('Pasife al');
    await screen.findByText('route: Home');

    expect(await getSentBody('patch')).toEqual({ active: false });
  });

  test('offers the only admin no other role', async () => {
    renderForm({ ...OPERATOR, isAdmin: true, isLastAdmin: true });
    await screen.findByText('Firmanın tek yöneticisisiniz');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('explains the last-admin rule', async () => {
    renderForm();
    server.onPatch().reply(409, {
      code: 'last_admin',
      details: { companyName: 'Örnek Metal' },
    });
    await pressControl('Kaydet');

    await expectText(/^Firma yöneticisiz kalamaz: Örnek Metal/);
  });
});

describe('the profile', () => {
  test('offers no administration to other members', () => {
    renderScreen(ProfileScreen, { member: OPERATOR });

    expect(screen.queryByText(/Kullanıcılar|Firma ayarları/)).toBeNull();
  });

  test('renames the member', async () => {
    server.onPatch('/me').reply(200, OPERATOR);
    renderScreen(ProfileScreen);
    await pressControl('Adınızı düzenleyin');
    await enterText('Adınız soyadınız', 'Örnek Müdür');
    await pressControl('Kaydet');
    await screen.findByText('Kaydedildi');

    expect(await getSentBody('patch')).toEqual({ name: 'Örnek Müdür' });
  });

  test('deletes nothing until the warning is confirmed', async () => {
    renderScreen(ProfileScreen);
    await pressControl('Hesabımı sil');
    await pressControl('Hesabımı sil');

    await expectText('Silmek için önce onaylayın');
    expect(server.history.delete).toEqual([]);
  });
});

test('company settings send the negative stock switch', async () => {
  server.onPatch('/company').reply(200, {});
  renderScreen(CompanySettingsScreen);
  await pressControl('Eksi stoka izin ver', 'switch');
  await pressControl('Kaydet');
  await screen.findByText('route: Home');

  expect((await getSentBody('patch')).allowNegativeStock).toBe(true);
});

test('a new company becomes the current one', async () => {
  server.onPost('/companies').reply(201, { id: 'company-2' });
  renderScreen(CompanyFormScreen);
  server.onGet('/me').reply(200, useSessionStore.getState().profile);
  await enterText('Firma adı', 'Örnek Plastik');
  await pressControl('Firmayı oluştur');

  await waitFor(() =>
    expect(useSessionStore.getState().companyId).toBe('company-2'),
  );
});

test('joining with a revoked invite shows an error', async () => {
  server.onPost().reply(409, { code: 'invite_not_pending' });
  renderScreen(JoinScreen, { params: { invite: INVITE } });
  await pressControl('Katıl');

  await expectText('Bu davet artık geçerli değil');
});

test('company setup turns into Join when the check finds an invite', async () => {
  server.onGet('/me').reply(200, { members: [], invites: [INVITE] });
  renderScreen(OnboardingScreen);
  await pressControl('Davetimi kontrol et');

  await expectText('Örnek Plastik');
});

test('sign-in refuses a malformed address', async () => {
  renderScreen(SignInScreen);
  await enterText('E-posta', 'usta');
  await pressControl('Kod gönder');

  await expectText('Geçerli bir e-posta adresi girin');
});

test('the sixth digit of the code signs in', async () => {
  server.onPost('/auth/verify').reply(200, { token: 'new-token', members: [] });
  renderScreen(CodeEntryScreen, { params: { email: OPERATOR.email } });
  await enterText('Doğrulama kodu', '123 456');

  await waitFor(() =>
    expect(useSessionStore.getState().token).toBe('new-token'),
  );
});
