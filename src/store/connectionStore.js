import { create } from 'zustand';

/**
 * hasNetwork is the phone's link, with or without internet. isServerReachable
 * is whether the last request got a response.
 */
export const useConnectionStore = create(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOnline({ hasNetwork, isServerReachable }) {
  return hasNetwork && isServerReachable;
}
