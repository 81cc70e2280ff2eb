import { CommandExitError } from './commands';

/** Runs a script's `main` function. A rejection prints only its message and sets exit code 1. */
export function runScript(main: () => Promise<void>): void {
  // Unlike the default handlers, these emit the `exit` event, on which child processes are ended.
  process.once('SIGINT', () => process.exit(130));
  process.once('SIGTERM', () => process.exit(143));
  main().catch((error: unknown) => {
    if (!(error instanceof CommandExitError)) {
      console.error(error instanceof Error ? error.message : error);
    }
    process.exitCode = 1;
  });
}
