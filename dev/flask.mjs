// npm run flask -- <arguments>: runs a flask command with the development environment.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import {
  buildDevelopmentEnvironment,
  SERVER_BIN,
  SERVER_DIRECTORY,
} from './stack/settings.mjs';

const { error, status } = spawnSync(
  path.join(SERVER_BIN, 'flask'),
  process.argv.slice(2),
  {
    cwd: SERVER_DIRECTORY,
    env: buildDevelopmentEnvironment(),
    stdio: 'inherit',
  },
);
if (error) {
  throw error;
}
process.exitCode = status ?? 1;
