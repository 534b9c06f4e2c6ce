import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, SERVER_BIN, SERVER_DIRECTORY } from './settings.mjs';

/** Runs dev/database.py, which prints its own errors. Returns whether it succeeded. */
export function runDatabaseScript(args, env) {
  if (!existsSync(SERVER_BIN)) {
    console.error('server/.venv is missing: run "poetry -C server install".');
    return false;
  }
  const script = path.join(ROOT_DIRECTORY, 'dev', 'database.py');
  const result = spawnSync(path.join(SERVER_BIN, 'python'), [script, ...args], {
    env: { ...env, PYTHONPATH: SERVER_DIRECTORY },
    stdio: 'inherit',
  });
  return result.status === 0;
}

/** Returns a command for concurrently that runs a program of the server's environment. */
export function buildServerCommand(name, command, env) {
  return { name, command: `.venv/bin/${command}`, cwd: SERVER_DIRECTORY, env };
}

/** Returns the commands of the API, the Celery worker and the mail inbox. */
export function listBackendCommands(env, gunicornOptions) {
  return [
    buildServerCommand(
      'api',
      `gunicorn --bind 127.0.0.1:${env.API_PORT} --graceful-timeout 1 --log-level warning ${gunicornOptions}`,
      env,
    ),
    buildServerCommand(
      'worker',
      'celery -q -A wsgi.celery worker --pool solo --without-mingle --without-gossip --loglevel error',
      env,
    ),
    {
      name: 'mail',
      command: `maildev --silent --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${env.MAIL_PORT} --web ${env.INBOX_PORT}`,
      env,
    },
  ];
}
