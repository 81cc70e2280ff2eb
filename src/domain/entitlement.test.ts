import { describe, expect, it } from 'vitest';

import { isProActive } from './entitlement';

const SUBSCRIPTION = {
  isPro: true,
  expiresAt: '2026-06-01T00:00:00Z',
  lastVerifiedAt: '2026-05-20T00:00:00Z',
};

describe('isProActive', () => {
  it('is false before the first verification', () => {
    expect(isProActive(null, new Date('2026-05-21T00:00:00Z'))).toBe(false);
  });

  it('is false for a free account', () => {
    const entitlement = { ...SUBSCRIPTION, isPro: false };
    expect(isProActive(entitlement, new Date('2026-05-21T00:00:00Z'))).toBe(false);
  });

  it('holds indefinitely without an expiry', () => {
    const entitlement = { ...SUBSCRIPTION, expiresAt: null };
    expect(isProActive(entitlement, new Date('2036-01-01T00:00:00Z'))).toBe(true);
  });

  it.each([
    ['2026-05-31T00:00:00Z', true],
    ['2026-06-14T12:00:00Z', true],
    ['2026-06-15T12:00:00Z', false],
  ])('holds until 14 days after an unverified expiry: at %s it is %s', (now, expected) => {
    expect(isProActive(SUBSCRIPTION, new Date(now))).toBe(expected);
  });

  it('ends at once when billing reports an expiry in the past', () => {
    const entitlement = { ...SUBSCRIPTION, lastVerifiedAt: '2026-06-02T00:00:00Z' };
    expect(isProActive(entitlement, new Date('2026-06-02T00:00:00Z'))).toBe(false);
  });
});
