import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { retry } from 'es-toolkit';
import getPort from 'get-port';

import type { ApiServer } from '../tools/apiServer';
import { type Environment, STDERR_ONLY, startCommand } from '../tools/commands';
import { createTemporaryDirectory } from '../tools/paths';
import { listMailedCodes } from './mailDirectory';
import {
  CELERY_WORKER,
  createServerCommand,
  getDatabaseUrl,
  PREPARE_DATABASE,
  REMOVE_DATABASE,
  UVICORN,
} from './serverCommands';

export interface DjangoServer extends ApiServer {
  databaseUrl: string;
  /** Runs `manage.py` on this server's database. */
  runManagementCommand(commandArguments: string[]): Promise<void>;
}

/** Polls for up to 60 s. */
const POLLING_OPTIONS = { delay: 100, retries: 600 };

/**
 * Starts uvicorn and a Celery worker with their own port, database, Redis keys and files, all of
 * which disposal removes. `overrides` replaces environment variables.
 */
export async function startDjangoServer(overrides: Environment = {}): Promise<DjangoServer> {
  const directory = createTemporaryDirectory();
  const mailDirectory = path.join(directory.path, 'mail');
  mkdirSync(mailDirectory);
  const environment = {
    DATABASE_URL: getDatabaseUrl(`odoledger_test_${randomUUID().slice(0, 8)}`),
    EMAIL_URL: `filemail:///${mailDirectory}`,
    LOG_LEVEL: 'ERROR',
    MEDIA_ROOT: path.join(directory.path, 'media'),
    ...overrides,
  };
  const start = (commandLine: string[]) =>
    startCommand(createServerCommand(commandLine, environment), STDERR_ONLY);

  await start(PREPARE_DATABASE).completion;
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const processes = [
    start([
      ...UVICORN,
      '--port',
      String(port),
      '--log-level',
      'warning',
      '--timeout-graceful-shutdown',
      '1',
    ]),
    start([...CELERY_WORKER, '--loglevel', 'error']),
  ];
  const receivedCodes = new Set<string>();

  const server: DjangoServer = {
    url,
    databaseUrl: environment.DATABASE_URL,
    receiveCode: (email) =>
      retry(async () => {
        const code = listMailedCodes(mailDirectory, email).find(
          (mailedCode) => !receivedCodes.has(mailedCode),
        );
        if (!code) throw new Error(`No new code was mailed to ${email}.`);
        receivedCodes.add(code);
        return code;
      }, POLLING_OPTIONS),
    runManagementCommand: (commandArguments) =>
      start(['python', 'manage.py', ...commandArguments]).completion,
    async [Symbol.asyncDispose]() {
      await Promise.all(processes.map((running) => running[Symbol.asyncDispose]()));
      await start(REMOVE_DATABASE).completion;
      directory[Symbol.dispose]();
    },
  };

  try {
    await Promise.race([
      retry(() => fetch(`${url}/health`), POLLING_OPTIONS),
      ...processes.map((running) => running.completion),
    ]);
  } catch (error) {
    await server[Symbol.asyncDispose]();
    throw error;
  }
  return server;
}
