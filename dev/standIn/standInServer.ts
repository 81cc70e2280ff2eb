import { retry } from 'es-toolkit';

import type { ApiServer } from '../tools/apiServer';
import { type ListenAddress, startHttpServer } from '../tools/httpServer';
import { createStandIn, type StandIn, type StandInOptions } from './standIn';

export type StandInServer = StandIn & ApiServer;

/** Serves a stand-in with the test logins over HTTP. */
export async function startStandInServer(
  options?: StandInOptions,
  address?: ListenAddress,
): Promise<StandInServer> {
  const standIn = createStandIn(options);
  standIn.addTestLogins();
  return {
    ...standIn,
    ...(await startHttpServer(standIn, address)),
    receiveCode: (email) =>
      retry(async () => standIn.getLastCode(email), { delay: 50, retries: 400 }),
  };
}
