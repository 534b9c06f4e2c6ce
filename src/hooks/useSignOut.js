import { useEffect } from 'react';
import { revokeSession } from '../api/auth';
import { enqueueWrite } from '../api/offlineCache';
import { useServices } from '../services/ServicesContext';
import { selectIsOnline, useConnectionStore } from '../store/connectionStore';
import { SIGNED_OUT, useSessionStore } from '../store/sessionStore';
import { useOnForeground } from './useOnForeground';

/** Returns signOut, which works offline: the token is kept until the server has revoked it. */
export function useSignOut() {
  const { tokenStorage } = useServices();
  return async function signOut() {
    const { token } = useSessionStore.getState();
    // Queued first, so that the token is stored here before the session's copy is removed.
    const write = updateTokensToRevoke(tokenStorage, tokens => [
      ...tokens,
      token,
    ]);
    useSessionStore.setState(SIGNED_OUT);
    await write;
    await revokeSessions(tokenStorage);
  };
}

/** Completes earlier sign-outs at start, on reconnecting and on returning to the foreground. */
export function usePendingSignOuts() {
  const { tokenStorage } = useServices();
  const isOnline = useConnectionStore(selectIsOnline);
  useOnForeground(() => revokeSessions(tokenStorage));
  useEffect(() => {
    if (isOnline) {
      revokeSessions(tokenStorage);
    }
  }, [isOnline, tokenStorage]);
}

async function revokeSessions(tokenStorage) {
  for (const token of await tokenStorage.getTokensToRevoke()) {
    const isRevoked = await revokeSession(token).then(
      () => true,
      error => error.code === 'invalid_token',
    );
    if (isRevoked) {
      await updateTokensToRevoke(tokenStorage, tokens =>
        tokens.filter(otherToken => otherToken !== token),
      );
    }
  }
}

function updateTokensToRevoke(tokenStorage, update) {
  return enqueueWrite(async () =>
    tokenStorage.setTokensToRevoke(
      update(await tokenStorage.getTokensToRevoke()),
    ),
  );
}
