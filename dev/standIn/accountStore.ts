import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';

import type { Entitlement } from '@/domain/entitlement';
import type { SignInResult, TokenPair, User } from '@/services/api/apiTypes';

import { StandInError } from './standInError';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const PASSWORD_RESET_MINUTES = 10;

export interface StandInAccount {
  profile: Omit<User, 'hasPassword'>;
  password: string | null;
  entitlement: Entitlement;
  /** The files by `remoteKey`. */
  photos: Map<string, Blob>;
}

export interface StandInSession {
  id: string;
  account: StandInAccount;
  deviceName: string;
  createdAt: string;
  refreshGeneration: number;
  hasUnusedCodeSignIn: boolean;
}

export function serializeUser(account: StandInAccount): User {
  return { ...account.profile, hasPassword: account.password !== null };
}

/** Accounts and their sessions. A token is the unsigned text `TYPE.SESSION_ID.NUMBER`. */
export class AccountStore {
  private readonly accountsByEmail = new Map<string, StandInAccount>();
  private readonly sessionsById = new Map<string, StandInSession>();

  constructor(private readonly getNow: () => Date) {}

  findAccount(email: string): StandInAccount | undefined {
    return this.accountsByEmail.get(email);
  }

  getOrCreateAccount(email: string): StandInAccount {
    const account = this.findAccount(email) ?? {
      profile: {
        id: randomUUID(),
        email,
        displayName: '',
        phoneNumber: '',
        homeRegion: '',
        createdAt: this.getNow().toISOString(),
      },
      password: null,
      entitlement: { isPro: false, expiresAt: null },
      photos: new Map(),
    };
    this.accountsByEmail.set(email, account);
    return account;
  }

  deleteAccount(account: StandInAccount): void {
    this.revokeSessions(this.listSessions(account));
    this.accountsByEmail.delete(account.profile.email);
  }

  /** Creates the account if `email` is new. */
  createSession(
    email: string,
    { deviceName = '', hasUnusedCodeSignIn = false } = {},
  ): SignInResult {
    const account = this.getOrCreateAccount(email);
    const session = {
      id: randomUUID(),
      account,
      deviceName,
      createdAt: this.getNow().toISOString(),
      refreshGeneration: 0,
      hasUnusedCodeSignIn,
    };
    this.sessionsById.set(session.id, session);
    return { ...this.createTokens(session), user: serializeUser(account) };
  }

  listSessions(account: StandInAccount): StandInSession[] {
    return [...this.sessionsById.values()].filter((session) => session.account === account);
  }

  listOtherSessions(currentSession: StandInSession): StandInSession[] {
    return this.listSessions(currentSession.account).filter(
      (session) => session !== currentSession,
    );
  }

  /** Shortly after a sign-in by code, the password can be set once without a second code. */
  canResetPassword(session: StandInSession): boolean {
    return (
      session.hasUnusedCodeSignIn &&
      this.getNow() < addMinutes(session.createdAt, PASSWORD_RESET_MINUTES)
    );
  }

  revokeSessions(sessions: StandInSession[]): void {
    sessions.forEach((session) => this.sessionsById.delete(session.id));
  }

  authenticate(authorizationHeader: string | undefined): StandInSession {
    if (!authorizationHeader) throw new StandInError('not_authenticated');
    const [sessionId, expiryTime] = decodeToken(
      'access',
      authorizationHeader.replace('Bearer ', ''),
    );
    if (expiryTime < this.getNow().getTime()) throw new StandInError('invalid_token');
    return this.getSession(sessionId);
  }

  /** The previous token returns the current one again. An older token revokes the session. */
  refreshSession(refreshToken: string): TokenPair {
    const [sessionId, generation] = decodeToken('refresh', refreshToken);
    const session = this.getSession(sessionId);
    if (generation < session.refreshGeneration - 1) {
      this.revokeSessions([session]);
      throw new StandInError('session_ended');
    }
    session.refreshGeneration = generation + 1;
    return this.createTokens(session);
  }

  signOut(refreshToken: string): void {
    const [sessionId] = decodeToken('refresh', refreshToken);
    this.sessionsById.delete(sessionId);
  }

  private getSession(sessionId: string): StandInSession {
    const session = this.sessionsById.get(sessionId);
    if (!session) throw new StandInError('session_ended');
    return session;
  }

  private createTokens(session: StandInSession): TokenPair {
    const expiryTime = addMinutes(this.getNow(), ACCESS_TOKEN_LIFETIME_MINUTES).getTime();
    return {
      accessToken: `access.${session.id}.${expiryTime}`,
      refreshToken: `refresh.${session.id}.${session.refreshGeneration}`,
    };
  }
}

function decodeToken(expectedType: 'access' | 'refresh', token: string): [string, number] {
  const [type, sessionId, number] = token.split('.');
  if (type !== expectedType || !sessionId) throw new StandInError('invalid_token');
  return [sessionId, Number(number)];
}
