import * as Keychain from 'react-native-keychain';

const OPTIONS = { service: 'app.tezgah.session' };

export const tokenStorage = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword(OPTIONS);
    return credentials ? credentials.password : null;
  },
  setToken: token => Keychain.setGenericPassword('session', token, OPTIONS),
  removeToken: () => Keychain.resetGenericPassword(OPTIONS),
};
