// npm run dev: prepares the development database, then runs everything until Ctrl-C.
import concurrently from 'concurrently';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import {
  buildServerCommand,
  listBackendCommands,
  runDatabaseScript,
} from './stack/commands.mjs';
import {
  buildEnvironment,
  DATABASE_URL,
  DEVELOPMENT_PORTS,
  ROOT_DIRECTORY,
} from './stack/settings.mjs';

const dataDirectory = path.join(ROOT_DIRECTORY, '.data');
mkdirSync(dataDirectory, { recursive: true });
const env = buildEnvironment({
  name: 'tezgah-dev',
  databaseUrl: DATABASE_URL,
  dataDirectory,
  ports: DEVELOPMENT_PORTS,
});

if (!runDatabaseScript(['prepare', '--demo-data'], env)) {
  process.exit(1);
}

console.log(`Preview:    http://127.0.0.1:${env.PREVIEW_PORT}`);
console.log(`Mail inbox: http://127.0.0.1:${env.INBOX_PORT}`);
console.log(`API:        http://127.0.0.1:${env.API_PORT}`);

const { result } = concurrently(
  [
    ...listBackendCommands(env, '--reload'),
    buildServerCommand(
      'scheduler',
      'celery -q -A wsgi.celery beat --schedule ../.data/schedule --loglevel error',
      env,
    ),
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite --config dev/vite.config.mjs', env },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => {
  process.exitCode = 1;
});
