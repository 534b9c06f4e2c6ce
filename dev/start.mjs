// npm run dev: prepares the development database, then runs everything until Ctrl-C.
import concurrently from 'concurrently';
import {
  buildServerCommand,
  listBackendCommands,
  runDatabaseScript,
} from './stack/commands.mjs';
import { buildDevelopmentEnvironment } from './stack/settings.mjs';

const env = buildDevelopmentEnvironment();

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
