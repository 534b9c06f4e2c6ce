import { backButton, network } from './browserEvents';
import { cacheStorage, tokenStorage } from './storage';

export const standInServices = {
  apiUrl: `${window.location.origin}/api`,
  backButton,
  cacheStorage,
  network,
  tokenStorage,
};
