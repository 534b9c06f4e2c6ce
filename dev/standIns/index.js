import { backButton, network } from './browserEvents';
import { DateTimePicker } from './DateTimePicker';
import { files, photos } from './files';
import { notifications } from './notifications';
import { pushService } from './pushService';
import { scanner } from './scanner';
import { cacheStorage, tokenStorage } from './storage';

export const standInServices = {
  apiUrl: `${window.location.origin}/api`,
  backButton,
  cacheStorage,
  crashReports: { recordError: error => console.error(error) },
  DateTimePicker,
  files,
  network,
  notifications,
  photos,
  pushService,
  scanner,
  tokenStorage,
};
