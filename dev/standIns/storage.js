export const TOKEN_KEY = 'token';
const REVOCATION_KEY = 'tokensToRevoke';

export const tokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
  getTokensToRevoke: async () =>
    JSON.parse(localStorage.getItem(REVOCATION_KEY)) ?? [],
  setTokensToRevoke: async tokens =>
    localStorage.setItem(REVOCATION_KEY, JSON.stringify(tokens)),
};

export const cacheStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};
