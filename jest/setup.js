import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../src/i18n';

configure({ asyncUtilTimeout: 10000 });

// Animations end at once, so a sheet takes touches as soon as it is rendered.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

// Query results arrive outside any test action, so React needs them inside act.
notifyManager.setNotifyFunction(notify => act(notify));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, and FlashList mounts only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 70 }),
  };
});

// FlashList would set state in an animation frame, after the test has ended.
jest.mock(
  '@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks',
  () => ({
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks',
    ),
    useUnmountAwareAnimationFrame: () => ({ requestAnimationFrame: () => {} }),
  }),
);
