import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

export type Environment = Record<string, string | undefined>;

export interface Command {
  file: string;
  arguments: string[];
  /** Added to this process's environment. */
  environment?: Environment;
  /** Defaults to `PROJECT_DIRECTORY`. */
  workingDirectory?: string;
}

export function createExpoCommand(expoArguments: string[], environment: Environment = {}): Command {
  return {
    file: path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo'),
    arguments: expoArguments,
    environment: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  };
}

/** A command failed, and has printed the reason itself. */
export class CommandExitError extends Error {}

export interface RunningCommand extends AsyncDisposable {
  /** Resolves on exit code 0 or after disposal, and rejects on any other exit. */
  completion: Promise<void>;
}

/** The command ends when the result is disposed of, and at the latest with this process. */
export function startCommand(
  command: Command,
  stdio: SpawnOptions['stdio'] = 'inherit',
): RunningCommand {
  const child = spawn(command.file, command.arguments, {
    cwd: command.workingDirectory ?? PROJECT_DIRECTORY,
    env: { ...process.env, ...command.environment },
    stdio,
  });
  const killChild = () => child.kill();
  process.once('exit', killChild);

  const completion = once(child, 'exit').then(([exitCode, signal]) => {
    process.off('exit', killChild);
    if (exitCode !== 0 && !child.killed) {
      const commandLine = [path.basename(command.file), ...command.arguments].join(' ');
      throw new CommandExitError(`"${commandLine}" exited with ${exitCode ?? signal}.`);
    }
  });
  return {
    completion,
    async [Symbol.asyncDispose]() {
      killChild();
      await Promise.allSettled([completion]);
    },
  };
}

export function runCommand(command: Command, stdio?: SpawnOptions['stdio']): Promise<void> {
  return startCommand(command, stdio).completion;
}

/** Keeps stdout free for test reports and `--json` results. */
export const STDERR_ONLY: SpawnOptions['stdio'] = ['ignore', 'ignore', 'inherit'];
