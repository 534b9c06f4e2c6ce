import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { backButton } from './backButton';
import { network } from './network';
import { tokenStorage } from './tokenStorage';

export const nativeServices = {
  apiUrl: 'http://localhost:8000',
  backButton,
  cacheStorage: createAsyncStorage('tezgah'),
  network,
  tokenStorage,
};
