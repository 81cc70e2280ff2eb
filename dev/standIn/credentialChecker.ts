import { randomInt } from 'node:crypto';

import { addMinutes, subHours } from 'date-fns';

import type { StandInAccount } from './accountStore';
import { StandInError } from './standInError';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;
const HOURLY_LIMITS = {
  too_many_code_requests: 5,
  too_many_code_failures: 10,
  too_many_password_failures: 10,
};

type LimitName = keyof typeof HOURLY_LIMITS;

interface IssuedCode {
  value: string;
  expiresAt: Date;
  failureCount: number;
}

/** Issues and checks codes, checks passwords, and applies the hourly limits per address. */
export class CredentialChecker {
  private readonly codesByEmail = new Map<string, IssuedCode>();
  private readonly events: { limitName: LimitName; email: string; time: Date }[] = [];

  constructor(
    private readonly getNow: () => Date,
    private readonly onCodeSent: (email: string, code: string) => void,
  ) {}

  sendCode(email: string): void {
    this.checkLimit('too_many_code_requests', email);
    this.recordEvent('too_many_code_requests', email);
    const value = String(randomInt(1_000_000)).padStart(6, '0');
    const expiresAt = addMinutes(this.getNow(), CODE_LIFETIME_MINUTES);
    this.codesByEmail.set(email, { value, expiresAt, failureCount: 0 });
    this.onCodeSent(email, value);
  }

  /** Throws if `email` has no unused code. */
  getLastCode(email: string): string {
    const code = this.codesByEmail.get(email.toLowerCase());
    if (!code) throw new Error(`No unused code exists for ${email}.`);
    return code.value;
  }

  consumeCode(email: string, value: string): void {
    this.checkLimit('too_many_code_failures', email);
    const code = this.codesByEmail.get(email);
    if (!code || code.expiresAt <= this.getNow()) throw new StandInError('code_expired');
    if (code.failureCount >= MAX_CODE_ATTEMPTS) throw new StandInError('code_attempts_exceeded');
    if (code.value !== value) {
      code.failureCount += 1;
      this.recordEvent('too_many_code_failures', email);
      throw new StandInError('invalid_code');
    }
    this.codesByEmail.delete(email);
  }

  checkPassword(email: string, account: StandInAccount | undefined, password: string): void {
    this.checkLimit('too_many_password_failures', email);
    if (account?.password !== password) {
      this.recordEvent('too_many_password_failures', email);
      throw new StandInError('invalid_credentials');
    }
  }

  private checkLimit(limitName: LimitName, email: string): void {
    const windowStart = subHours(this.getNow(), 1);
    const recentEvents = this.events.filter(
      (event) => event.limitName === limitName && event.email === email && event.time > windowStart,
    );
    if (recentEvents.length >= HOURLY_LIMITS[limitName]) throw new StandInError(limitName);
  }

  private recordEvent(limitName: LimitName, email: string): void {
    this.events.push({ limitName, email, time: this.getNow() });
  }
}
