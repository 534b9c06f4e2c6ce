import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { backButton } from './backButton';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { scanner } from './scanner';
import { tokenStorage } from './tokenStorage';

export const nativeServices = {
  apiUrl: 'http://localhost:8000',
  backButton,
  cacheStorage: createAsyncStorage('tezgah'),
  DateTimePicker,
  files,
  network,
  notifications,
  photos,
  scanner,
  tokenStorage,
};
