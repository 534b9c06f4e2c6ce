// Playwright's global setup: the real server on its own database and free ports.
import { expect } from '@playwright/test';
import concurrently from 'concurrently';
import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  listBackendCommands,
  runDatabaseScript,
} from '../../dev/stack/commands.mjs';
import {
  buildEnvironment,
  DATABASE_URL,
  replaceDatabaseName,
} from '../../dev/stack/settings.mjs';

const STARTUP_TIMEOUT_MS = 180000;

export default async function startStack(config) {
  const name = `tezgah_e2e_${randomBytes(6).toString('hex')}`;
  const dataDirectory = mkdtempSync(path.join(tmpdir(), name));
  const env = buildEnvironment({
    name,
    databaseUrl: replaceDatabaseName(DATABASE_URL, name),
    dataDirectory,
    ports: {
      api: await getPort(),
      preview: await getPort(),
      inbox: await getPort(),
      smtp: await getPort(),
    },
  });

  const demoOptions = config.metadata.needsDemoData ? ['--demo-data'] : [];
  if (!runDatabaseScript(['prepare', ...demoOptions], env)) {
    runDatabaseScript(['drop'], env);
    throw new Error(`preparing database ${name} failed`);
  }

  const { commands, result } = concurrently(
    [
      ...listBackendCommands(env, '--workers 2'),
      buildPreviewCommand(
        env,
        path.join(dataDirectory, 'preview'),
        config.metadata.buildMode,
      ),
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  const exit = Promise.allSettled([result]);

  async function stopStack() {
    commands.forEach(command => command.kill());
    await exit;
    runDatabaseScript(['drop'], env);
    rmSync(dataDirectory, { recursive: true });
  }

  process.env.PREVIEW_URL = `http://127.0.0.1:${env.PREVIEW_PORT}`;
  try {
    await Promise.race([waitUntilReady(), exit.then(throwStartupError)]);
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
}

/** A development build by default, so that React's warnings reach the console. */
function buildPreviewCommand(env, outputDirectory, buildMode = 'development') {
  const options = `--config dev/vite.config.mjs --outDir "${outputDirectory}"`;
  return {
    name: 'preview',
    command: `vite build --mode ${buildMode} --emptyOutDir ${options} && vite preview ${options}`,
    env: { ...env, NODE_ENV: buildMode },
  };
}

function waitUntilReady() {
  return expect(async () => {
    for (const route of ['/api/health', '/inbox/api/email']) {
      expect((await fetch(process.env.PREVIEW_URL + route)).status).toBe(200);
    }
  }).toPass({ timeout: STARTUP_TIMEOUT_MS, intervals: [500] });
}

function throwStartupError() {
  throw new Error('a process of the stack exited during start-up');
}
