import path from 'node:path';

import type { DjangoServer } from '../django/djangoServer';
import { signInByCode } from '../tools/apiServer';
import { runCommand } from '../tools/commands';
import { createTemporaryDirectory } from '../tools/paths';
import { Simulation } from './simulation';
import { createSyncSender } from './syncClient';

const STEPS_PER_PHASE = 25;

const ERASE_ALL_TOMBSTONES = `
from datetime import timedelta
from vehicles.services import tombstones
tombstones.TOMBSTONE_RETENTION = timedelta(0)
for user_id in tombstones.list_users_with_expired_tombstones():
    tombstones.erase_expired_tombstones(user_id=user_id)
`;

export interface SeedFailure {
  seed: number;
  message: string;
}

/**
 * Runs one simulation per seed, each on an account of its own. Between their phases, the server's
 * tombstones are erased, and its database is dumped and later restored as docs/deployment.md says.
 */
export async function runConvergenceSeeds(
  server: DjangoServer,
  seeds: number[],
): Promise<SeedFailure[]> {
  using directory = createTemporaryDirectory();
  const dumpPath = path.join(directory.path, 'backup.dump');
  const runClientProgram = (file: string, ...options: string[]) =>
    runCommand({ file, arguments: ['--dbname', server.databaseUrl, ...options] });

  const simulations = await Promise.all(
    seeds.map(async (seed) => {
      const { accessToken } = await signInByCode(server);
      return new Simulation(seed, createSyncSender(server.url, accessToken));
    }),
  );
  const failures = new Map<number, string>();

  async function runOnEach(step: (simulation: Simulation) => Promise<void>): Promise<void> {
    await Promise.all(
      simulations
        .filter(({ seed }) => !failures.has(seed))
        .map((simulation) =>
          step(simulation).catch((error: unknown) => failures.set(simulation.seed, String(error))),
        ),
    );
  }
  const runPhase = () => runOnEach((simulation) => simulation.runSteps(STEPS_PER_PHASE));

  await runOnEach((simulation) => simulation.startPhones());
  await runPhase();
  await runPhase();
  await server.runManagementCommand(['shell', '--command', ERASE_ALL_TOMBSTONES]);
  await runClientProgram('pg_dump', '--format', 'custom', '--file', dumpPath);
  await runPhase();
  await runClientProgram('pg_restore', '--clean', '--single-transaction', dumpPath);
  await server.runManagementCommand(['rotate_sync_epoch']);
  await runPhase();
  await runOnEach((simulation) => simulation.verifyOutcome());
  await Promise.all(simulations.map((simulation) => simulation.close()));

  return [...failures].map(([seed, message]) => ({ seed, message }));
}
