import * as Keychain from 'react-native-keychain';

const OPTIONS = { service: 'app.tezgah.session' };

export const tokenStorage = {
  /** Resolves with null if there is no token, or if Android's keystore can no longer decrypt it. */
  async getToken() {
    const credentials = await Keychain.getGenericPassword(OPTIONS).catch(
      () => false,
    );
    return credentials ? credentials.password : null;
  },
  setToken: token =>
    Keychain.setGenericPassword('session', token, {
      ...OPTIONS,
      // Keeps the token out of backups that are restored to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  removeToken: () => Keychain.resetGenericPassword(OPTIONS),
};
