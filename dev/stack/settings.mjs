import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = process.cwd();
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SERVER_BIN = path.join(SERVER_DIRECTORY, '.venv', 'bin');

const DEVELOPMENT_PORTS = {
  api: 8000,
  preview: 5173,
  inbox: 1080,
  smtp: 1025,
};

// Without a host, PostgreSQL is reached through its local socket.
export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgresql://${encodeURIComponent(userInfo().username)}@/tezgah_dev`;

export function replaceDatabaseName(databaseUrl, name) {
  return databaseUrl.replace(/\/[^/?]*(\?.*)?$/, `/${name}$1`);
}

/** Generates the key on first use, so that no known key can reach production. */
function loadSecretKey(dataDirectory) {
  const keyPath = path.join(dataDirectory, 'secret-key');
  if (!existsSync(keyPath)) {
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

/** Returns the environment of the server's processes and the preview. */
export function buildEnvironment({ name, databaseUrl, dataDirectory, ports }) {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
    REDIS_PREFIX: name,
    SECRET_KEY: loadSecretKey(dataDirectory),
    REQUIRE_HTTPS: 'false',
    LOG_LEVEL: 'warning',
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(ports.smtp),
    MAIL_USE_TLS: 'false',
    MAIL_SENDER: 'Tezgah <tezgah@example.com>',
    REQUEST_LIMIT_PER_SESSION: '100000/minute',
    SIGN_IN_LIMIT_PER_ADDRESS: '1000/hour',
    SIGN_IN_LIMIT_PER_IP: '10000/hour',
    API_PORT: String(ports.api),
    INBOX_PORT: String(ports.inbox),
    PREVIEW_PORT: String(ports.preview),
  };
}

/** Returns the environment of npm run dev, which keeps its files in .data. */
export function buildDevelopmentEnvironment() {
  const dataDirectory = path.join(ROOT_DIRECTORY, '.data');
  mkdirSync(dataDirectory, { recursive: true });
  return buildEnvironment({
    name: 'tezgah-dev',
    databaseUrl: DATABASE_URL,
    dataDirectory,
    ports: DEVELOPMENT_PORTS,
  });
}
