import { mkdirSync } from 'node:fs';
import path from 'node:path';

import {
  CELERY,
  CELERY_WORKER,
  createServerCommand,
  loadDevEnvironment,
  PREPARE_DATABASE,
  UVICORN,
} from '../django/serverCommands';
import { startStandInServer } from '../standIn/standInServer';
import testLogins from '../testLogins.json';
import {
  createExpoCommand,
  type RunningCommand,
  runCommand,
  startCommand,
} from '../tools/commands';
import { DATA_DIRECTORY } from '../tools/paths';
import { runScript } from '../tools/runScript';

const FAKE_SERVER_OPTION = '--fake-server';
/** All interfaces, so that a phone on the same network reaches the API. */
const API_HOST = '0.0.0.0';
const { API_PORT, SUPPORT_EMAIL } = loadDevEnvironment();

/** Expo owns the terminal's input, and gets every other command-line option. */
function startExpo(serverName: 'django' | 'stand-in'): RunningCommand {
  const expoOptions = process.argv.slice(2).filter((option) => option !== FAKE_SERVER_OPTION);
  for (const { email, password, isPro } of Object.values(testLogins)) {
    console.log(`Test login: ${email} / ${password}${isPro ? ' (PRO on the server)' : ''}`);
  }
  console.log(`API (${serverName}): http://localhost:${API_PORT}. Sign-in codes print here.`);
  return startCommand(
    createExpoCommand(['start', '--dev-client', ...expoOptions, 'dev'], {
      EXPO_PUBLIC_DEV_API_PORT: API_PORT,
      EXPO_PUBLIC_DEV_SERVER: serverName,
      EXPO_PUBLIC_SUPPORT_EMAIL: SUPPORT_EMAIL,
    }),
  );
}

async function runWithStandIn(): Promise<void> {
  const server = await startStandInServer(
    { onCodeSent: (email, code) => console.log(`Sign-in code for ${email}: ${code}`) },
    { host: API_HOST, port: Number(API_PORT) },
  );
  await startExpo('stand-in').completion.finally(() => server[Symbol.asyncDispose]());
}

/** When one process ends, the others are stopped. */
async function runWithDjango(): Promise<void> {
  await runCommand(createServerCommand(PREPARE_DATABASE));
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const serverCommandLines = [
    [...UVICORN, '--host', API_HOST, '--port', API_PORT!, '--reload', '--log-level', 'warning'],
    CELERY_WORKER,
    [...CELERY, 'beat', '--schedule', path.join(DATA_DIRECTORY, 'celery-beat')],
  ];
  const processes = [
    ...serverCommandLines.map((commandLine) =>
      startCommand(createServerCommand(commandLine), ['ignore', 'inherit', 'inherit']),
    ),
    startExpo('django'),
  ];
  await Promise.race(processes.map((running) => running.completion)).finally(() =>
    Promise.all(processes.map((running) => running[Symbol.asyncDispose]())),
  );
}

runScript(process.argv.includes(FAKE_SERVER_OPTION) ? runWithStandIn : runWithDjango);
