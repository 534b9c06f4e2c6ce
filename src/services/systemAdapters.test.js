import NetInfo from '@react-native-community/netinfo';
import { BackHandler } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { backButton } from './backButton';
import { network } from './network';
import { tokenStorage } from './tokenStorage';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

describe('network', () => {
  test.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: null }, true],
    [{ isConnected: false }, false],
  ])('the state %j gives hasNetwork %s', (state, expected) => {
    const onChange = jest.fn();
    network.subscribe(onChange);
    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('no internet address is polled', () => {
    const { reachabilityShouldRun } = NetInfo.configure.mock.lastCall[0];

    expect(reachabilityShouldRun()).toBe(false);
  });
});

describe('tokenStorage', () => {
  const service = 'app.tezgah.session';

  test('the token is stored for this phone only', async () => {
    await tokenStorage.setToken('token');

    expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
      'session',
      'token',
      { service, accessible: 'this device only' },
    );
  });

  test.each([
    [{ password: 'token' }, 'token'],
    [false, null],
  ])('the keychain entry %j is read as %s', async (entry, expected) => {
    Keychain.getGenericPassword.mockResolvedValue(entry);

    expect(await tokenStorage.getToken()).toBe(expected);
  });

  test('an entry that cannot be decrypted is no token', async () => {
    Keychain.getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));

    expect(await tokenStorage.getToken()).toBeNull();
  });

  test('the tokens to revoke have an entry of their own', async () => {
    await tokenStorage.setTokensToRevoke(['token']);

    expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
      'session',
      '["token"]',
      { service: 'app.tezgah.revocation', accessible: 'this device only' },
    );
  });

  test("removing the token resets the app's entry", async () => {
    await tokenStorage.removeToken();

    expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
  });
});

test('a back button subscriber consumes the press', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onPress = jest.fn();
  backButton.subscribe(onPress);

  expect(addListener.mock.lastCall[1]()).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});
