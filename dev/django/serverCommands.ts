import path from 'node:path';

import { config as loadEnvironmentFiles } from 'dotenv';

import type { Command, Environment } from '../tools/commands';
import { DEV_DIRECTORY, PROJECT_DIRECTORY } from '../tools/paths';

/** In order of precedence: the environment, .env and dev/development.env. */
export function loadDevEnvironment(): Environment {
  const environment = { ...process.env } as Record<string, string>;
  loadEnvironmentFiles({
    path: [path.join(PROJECT_DIRECTORY, '.env'), path.join(DEV_DIRECTORY, 'development.env')],
    processEnv: environment,
    quiet: true,
  });
  return environment;
}

/** `DATABASE_URL` with another database name. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(loadDevEnvironment().DATABASE_URL!);
  url.pathname = databaseName;
  return url.href;
}

/** A command of the server's virtual environment. It runs in server/ with dev_settings.py. */
export function createServerCommand(commandLine: string[], overrides: Environment = {}): Command {
  return {
    file: 'poetry',
    arguments: ['-C', 'server', 'run', ...commandLine],
    environment: {
      ...loadDevEnvironment(),
      DJANGO_SETTINGS_MODULE: 'dev_settings',
      PYTHONPATH: path.join(DEV_DIRECTORY, 'django'),
      PYTHONUNBUFFERED: '1',
      ...overrides,
    },
  };
}

/** Creates the database if it is missing, migrates it and adds the test logins. */
export const PREPARE_DATABASE = ['python', '-m', 'dev_database', 'prepare'];
export const REMOVE_DATABASE = ['python', '-m', 'dev_database', 'remove'];
export const UVICORN = ['uvicorn', 'config.asgi:application', '--lifespan', 'off'];
export const CELERY = ['celery', '--app', 'config', '--quiet'];
export const CELERY_WORKER = [
  ...CELERY,
  'worker',
  '--pool',
  'solo',
  '--without-gossip',
  '--without-mingle',
];
