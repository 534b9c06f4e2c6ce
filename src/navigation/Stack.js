import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

/** Navigates from outside a screen, as a tap on a system notification does. */
export const navigationRef = createNavigationContainerRef();
