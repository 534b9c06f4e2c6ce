import * as Keychain from 'react-native-keychain';

const SESSION_SERVICE = 'app.tezgah.session';
const REVOCATION_SERVICE = 'app.tezgah.revocation';

export const tokenStorage = {
  getToken: () => readSecret(SESSION_SERVICE),
  setToken: token => writeSecret(SESSION_SERVICE, token),
  removeToken: () =>
    Keychain.resetGenericPassword({ service: SESSION_SERVICE }),
  /** The tokens of sign-outs that have not reached the server. */
  getTokensToRevoke: async () =>
    JSON.parse(await readSecret(REVOCATION_SERVICE)) ?? [],
  setTokensToRevoke: tokens =>
    writeSecret(REVOCATION_SERVICE, JSON.stringify(tokens)),
};

/** Resolves with null if there is no entry, or if Android's keystore can no longer decrypt it. */
async function readSecret(service) {
  const credentials = await Keychain.getGenericPassword({ service }).catch(
    () => false,
  );
  return credentials ? credentials.password : null;
}

function writeSecret(service, secret) {
  return Keychain.setGenericPassword('session', secret, {
    service,
    // Keeps the secret out of backups that are restored to another phone.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
