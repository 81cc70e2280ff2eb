import '../tools/registerSqlLoader';

import { parseArgs } from 'node:util';

import { chunk, range } from 'es-toolkit';

import { startDjangoServer } from '../django/djangoServer';
import { runConvergenceSeeds } from '../sync/convergence';
import { runScript } from '../tools/runScript';

/** These share one dump and restore, and must finish within their access tokens' 15 minutes. */
const SEEDS_PER_BATCH = 20;
const MAX_SEED = 2000;

function parseOption(name: string, text: string): number {
  const value = Number(text);
  if (!Number.isInteger(value) || value < 1 || value > MAX_SEED) {
    throw new Error(`--${name} must be an integer from 1 to ${MAX_SEED}, not "${text}".`);
  }
  return value;
}

runScript(async () => {
  const { values } = parseArgs({
    options: { seeds: { type: 'string', default: '20' }, first: { type: 'string', default: '1' } },
  });
  const firstSeed = parseOption('first', values.first);
  const seeds = range(firstSeed, firstSeed + parseOption('seeds', values.seeds));

  await using server = await startDjangoServer();
  let failureCount = 0;
  for (const batch of chunk(seeds, SEEDS_PER_BATCH)) {
    const failures = await runConvergenceSeeds(server, batch);
    failures.forEach(({ seed, message }) => console.error(`Seed ${seed}: ${message}`));
    failureCount += failures.length;
    console.log(`Seeds ${batch[0]} to ${batch.at(-1)}: ${failures.length} failed`);
  }
  if (failureCount > 0) throw new Error(`${failureCount} of ${seeds.length} seeds failed.`);
  console.log(`All ${seeds.length} seeds converged without a lost edit.`);
});
