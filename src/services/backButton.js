import { BackHandler } from 'react-native';

export const backButton = {
  /** Takes over Android's back button until the returned function is called. */
  subscribe(onPress) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
