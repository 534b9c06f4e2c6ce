import { act, waitFor } from '@testing-library/react-native';
import { renderScreen, server } from '../../jest/renderScreen';
import { pressControl } from '../../jest/userActions';
import { Button } from '../components/Button';
import { useConnectionStore } from '../store/connectionStore';
import { useSessionStore } from '../store/sessionStore';
import { usePendingSignOuts, useSignOut } from './useSignOut';

function SignOutButton() {
  usePendingSignOuts();
  return <Button label="Çıkış yap" onPress={useSignOut()} />;
}

/** Signs out while the server is unreachable, and returns the token storage. */
async function signOutOffline() {
  server.onDelete('/auth/session').networkError();
  const { services } = renderScreen(SignOutButton);
  await pressControl('Çıkış yap');
  await waitFor(() =>
    expect(useConnectionStore.getState().isServerReachable).toBe(false),
  );
  server.reset();
  return services.tokenStorage;
}

function restoreConnection() {
  return act(async () =>
    useConnectionStore.setState({ isServerReachable: true }),
  );
}

test('signing out needs no server', async () => {
  await signOutOffline();

  expect(useSessionStore.getState().token).toBeNull();
});

test("reconnecting revokes the signed-out session, not the next user's", async () => {
  await signOutOffline();
  await act(async () => useSessionStore.setState({ token: 'next-token' }));
  server.onDelete('/auth/session').reply(204);
  await restoreConnection();

  expect(
    server.history.delete.map(({ headers }) => headers.Authorization),
  ).toEqual(['Bearer token']);
});

test.each([
  [204, undefined, []],
  [401, { code: 'invalid_token' }, []],
  [503, { code: 'database_unavailable' }, ['token']],
])(
  'status %i with %j leaves the tokens %j to revoke',
  async (status, body, expected) => {
    const tokenStorage = await signOutOffline();
    server.onDelete('/auth/session').reply(status, body);
    await restoreConnection();

    expect(await tokenStorage.getTokensToRevoke()).toEqual(expected);
  },
);
