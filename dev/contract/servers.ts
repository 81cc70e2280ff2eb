import axios, { type AxiosInstance } from 'axios';
import { afterAll, beforeAll, describe } from 'vitest';

import type { SignInResult } from '@/services/api/apiTypes';

import { startDjangoServer } from '../django/djangoServer';
import { startStandInServer } from '../standIn/standInServer';
import { type ApiServer, signInByCode } from '../tools/apiServer';

const SERVER_STARTERS = { Django: startDjangoServer, 'stand-in': startStandInServer };

/** Its clients resolve for every HTTP status. */
export interface ContractApi {
  createClient(accessToken?: string): AxiosInstance;
  /** Requests a code and returns it. */
  requestCode(email: string): Promise<string>;
  /** Signs in by code, to a new account unless `email` is given. */
  signIn(email?: string): Promise<SignInResult & { client: AxiosInstance }>;
}

/** Declares the same tests once for Django and once for the stand-in. */
export function describeContract(title: string, declareTests: (api: ContractApi) => void): void {
  describe.each(Object.entries(SERVER_STARTERS))(`${title} on %s`, (_name, startServer) => {
    let server: ApiServer;
    beforeAll(async () => {
      server = await startServer();
    });
    afterAll(() => server[Symbol.asyncDispose]());

    const createClient = (accessToken?: string) =>
      axios.create({
        baseURL: server.url,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        validateStatus: null,
      });

    declareTests({
      createClient,
      async requestCode(email) {
        await axios.post(`${server.url}/auth/code/request`, { email });
        return server.receiveCode(email);
      },
      async signIn(email) {
        const result = await signInByCode(server, email);
        return { ...result, client: createClient(result.accessToken) };
      },
    });
  });
}

/** The part of an error response that the app acts on, for `toMatchObject`. */
export function createErrorMatcher(status: number, code: string): object {
  return { status, data: { code } };
}
