import { expect, test } from 'vitest';

import { startDjangoServer } from '../django/djangoServer';
import { runConvergenceSeeds } from '../sync/convergence';

test('three phones converge without a lost edit', { timeout: 300_000 }, async () => {
  await using server = await startDjangoServer();

  expect(await runConvergenceSeeds(server, [1, 2, 3, 4, 5])).toEqual([]);
});
