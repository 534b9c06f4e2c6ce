import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Calls onChange(hasNetwork), and returns a function that unsubscribes. */
  subscribe: onChange =>
    NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
};
