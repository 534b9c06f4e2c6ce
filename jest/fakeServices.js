/** Returns in-memory services for one test. */
export function createFakeServices() {
  const cache = new Map();
  return {
    apiUrl: 'http://127.0.0.1',
    backButton: { subscribe: jest.fn(() => () => {}) },
    cacheStorage: {
      getItem: async key => cache.get(key) ?? null,
      setItem: async (key, value) => cache.set(key, value),
      removeItem: async key => cache.delete(key),
      getAllKeys: async () => [...cache.keys()],
    },
    network: { subscribe: jest.fn(() => () => {}) },
    tokenStorage: {
      getToken: jest.fn(async () => null),
      setToken: jest.fn(),
      removeToken: jest.fn(),
    },
  };
}
