import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getApiUrl } from './apiUrl';
import { backButton } from './backButton';
import { crashReports } from './crashReports';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { pushService } from './pushService';
import { scanner } from './scanner';
import { tokenStorage } from './tokenStorage';

export const nativeServices = {
  apiUrl: getApiUrl(),
  backButton,
  cacheStorage: createAsyncStorage('tezgah'),
  crashReports,
  DateTimePicker,
  files,
  network,
  notifications,
  photos,
  pushService,
  scanner,
  tokenStorage,
};
