import { describe, expect, it } from 'vitest';

import { isPayerAmbiguous, validateRecord, type ValidatedRecordFields } from './recordValidation';

const CURRENT_DATE = '2027-01-11';
const part = { name: 'Oil filter', costMinor: 999, quantity: 1 };
const record: ValidatedRecordFields = {
  date: CURRENT_DATE,
  odometer: null,
  parts: [],
  laborMinor: 0,
  totalMinor: 0,
  vendor: null,
  notes: '',
};

describe('validateRecord', () => {
  it('accepts a total of zero without an odometer', () => {
    expect(validateRecord(record, CURRENT_DATE)).toEqual([]);
  });

  it('accepts a total alone', () => {
    expect(validateRecord({ ...record, totalMinor: 4995 }, CURRENT_DATE)).toEqual([]);
  });

  it.each<[string, Partial<ValidatedRecordFields>]>([
    ['dateInvalid', { date: '2026-02-30' }],
    ['dateInFuture', { date: '2027-01-12' }],
    ['odometerOutOfRange', { odometer: 10_000_000 }],
    ['tooManyParts', { parts: Array.from({ length: 101 }, () => part) }],
    ['partNameInvalid', { parts: [{ ...part, name: ' ' }] }],
    ['partCostOutOfRange', { parts: [{ ...part, costMinor: -1 }] }],
    ['partQuantityOutOfRange', { parts: [{ ...part, quantity: 4.5 }] }],
    ['laborOutOfRange', { laborMinor: Number.NaN }],
    ['totalOutOfRange', { totalMinor: 1_000_000_000_000 }],
    ['vendorTooLong', { vendor: 'v'.repeat(121) }],
    ['notesTooLong', { notes: 'n'.repeat(2001) }],
  ])('reports %s', (error, fields) => {
    expect(validateRecord({ ...record, ...fields }, CURRENT_DATE)).toEqual([error]);
  });
});

describe('isPayerAmbiguous', () => {
  const vehicle = { purchaseDate: '2026-06-01', purchaseOdometer: 240_000 };

  it.each([
    [{ date: '2026-05-31', odometer: null, totalMinor: 50_000 }, true],
    [{ date: '2026-06-01', odometer: 239_999, totalMinor: 50_000 }, true],
    [{ date: '2026-06-01', odometer: 240_000, totalMinor: 50_000 }, false],
    [{ date: '2020-01-01', odometer: 100_000, totalMinor: 0 }, false],
  ])('for %j is %s', (fields, expected) => {
    expect(isPayerAmbiguous(fields, vehicle)).toBe(expected);
  });
});
