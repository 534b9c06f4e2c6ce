import { act, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { TextInput, View } from 'react-native';

export const FAKE_PHOTO = {
  uri: 'file:///photo.jpg',
  name: 'photo',
  type: 'image/jpeg',
};

/** Reports value from the open scanner's camera, as one frame does. */
export async function readCode(value) {
  const camera = await screen.findByTestId('camera');
  await act(async () => camera.props.onRead(value));
}

/** Choose a value with fireEvent.changeText(screen.getByTestId('date-time-picker'), value). */
function DateTimePicker({ onSelect }) {
  return createElement(TextInput, {
    testID: 'date-time-picker',
    onChangeText: onSelect,
  });
}

function CameraView(props) {
  return createElement(View, { testID: 'camera', ...props });
}

/** Returns in-memory services for one test. */
export function createFakeServices() {
  const cache = new Map();
  let tokensToRevoke = [];
  return {
    apiUrl: 'http://127.0.0.1',
    backButton: { subscribe: jest.fn(() => () => {}) },
    cacheStorage: {
      getItem: async key => cache.get(key) ?? null,
      setItem: async (key, value) => cache.set(key, value),
      removeItem: async key => cache.delete(key),
      getAllKeys: async () => [...cache.keys()],
    },
    crashReports: { recordError: jest.fn() },
    DateTimePicker,
    files: {
      pickFile: jest.fn(async () => null),
      appendFile: (formData, name, file) => formData.append(name, file.uri),
      shareFile: jest.fn(async () => {}),
    },
    network: { subscribe: jest.fn(() => () => {}) },
    notifications: {
      requestPermission: jest.fn(async () => true),
      display: jest.fn(async () => {}),
      cancelAll: jest.fn(async () => {}),
      onOpen: jest.fn(() => () => {}),
    },
    photos: {
      takePhoto: jest.fn(async () => [FAKE_PHOTO]),
      choosePhotos: jest.fn(async () => [FAKE_PHOTO]),
    },
    pushService: { register: jest.fn(), onMessage: jest.fn(() => () => {}) },
    scanner: {
      useCamera: () => ({ status: 'ready', hasTorch: true }),
      CameraView,
      openSettings: jest.fn(),
      vibrate: jest.fn(),
    },
    tokenStorage: {
      getToken: jest.fn(async () => null),
      setToken: jest.fn(),
      removeToken: jest.fn(),
      getTokensToRevoke: async () => tokensToRevoke,
      setTokensToRevoke: async tokens => {
        tokensToRevoke = tokens;
      },
    },
  };
}
