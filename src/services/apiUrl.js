import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the server's address. Babel replaces process.env.TEZGAH_API_URL when it builds the bundle. */
export function getApiUrl(configuredUrl = process.env.TEZGAH_API_URL) {
  if (__DEV__ && !configuredUrl) {
    return `http://${getMetroHost()}:${DEVELOPMENT_API_PORT}`;
  }
  if (!__DEV__ && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `TEZGAH_API_URL must start with https:// in a release build, got "${configuredUrl}"`,
    );
  }
  return configuredUrl.replace(/\/+$/, '');
}

function getMetroHost() {
  const { scriptURL } = TurboModuleRegistry.get('SourceCode').getConstants();
  return /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
}
