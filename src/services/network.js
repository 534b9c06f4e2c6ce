import NetInfo from '@react-native-community/netinfo';

// Only the link matters: a factory network without internet may still reach the
// server. By default the library would also poll a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls onChange(hasNetwork), and returns a function that unsubscribes. */
  subscribe: onChange =>
    NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
};
