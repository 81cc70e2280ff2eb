import { describe, expect, it } from 'vitest';

import { addDays } from '@/domain/calendarDate';
import { evaluateItem } from '@/domain/itemHealth';
import { evaluateVehicleHealth } from '@/domain/vehicleHealth';

import { buildItemService, buildTrackedItem } from '../../dev/testing/trackedItems';
import { createFormatter } from './formatter';
import { createHealthPhrases } from './healthPhrases';
import { createI18n, type Language } from './i18n';

const CURRENT_DATE = '2027-01-11';

function createPhrases(language: Language) {
  const formatter = createFormatter({ locale: language, currency: 'EUR' });
  return createHealthPhrases(createI18n(language).t, formatter);
}

function evaluateOil(distance: number, ageDays: number) {
  const lastService = buildItemService(addDays(CURRENT_DATE, -ageDays), 0);
  return evaluateItem(buildTrackedItem({ lastService }), distance, CURRENT_DATE);
}

const phrases = createPhrases('en');

describe('status phrases', () => {
  it.each([
    [10_336, 10, 'Overdue by 336\u00a0mi', 'Oil overdue by 336\u00a0mi'],
    [100, 366, 'Overdue by 1 day', 'Oil overdue by 1 day'],
    [8500, 10, 'Due soon · 1,500\u00a0mi left', 'Oil due in 1,500\u00a0mi'],
    [100, 365, 'Due today', 'Oil due today'],
    [10_000, 10, 'Due now', 'Oil due now'],
  ])('describe %i mi and %i days since the service', (distance, ageDays, status, namedStatus) => {
    expect(phrases.describeStatus(evaluateOil(distance, ageDays), 'mi')).toBe(status);
    expect(phrases.describeNamedStatus(evaluateOil(distance, ageDays), 'mi')).toBe(namedStatus);
  });

  it('inflect a German duration after "in"', () => {
    expect(createPhrases('de').describeNamedStatus(evaluateOil(100, 300), 'km')).toBe(
      'Öl: fällig in 65 Tagen',
    );
  });

  it('give both remainders', () => {
    expect(phrases.describeRemaining(evaluateOil(10_336, 88), 'km')).toBe(
      '336\u00a0km over · 277 days left',
    );
  });

  it('name the missing input of an unknown item', () => {
    const item = evaluateItem(buildTrackedItem(), 0, CURRENT_DATE);

    expect(phrases.describeRemaining(item, 'km')).toBe('Add the last service to track it');
  });
});

describe('describeScore', () => {
  it.each([
    [null, 0, 'Not enough data'],
    [87, 3, 'Health score 87 of 100, 3 of 8 known'],
    [100, 8, 'Health score 100 of 100'],
  ])('describes %s from %i items', (score, knownCount, expectedText) => {
    expect(phrases.describeScore({ score, scoreTone: 'ok', knownCount, applicableCount: 8 })).toBe(
      expectedText,
    );
  });
});

describe('describeWorstItem', () => {
  const lastService = buildItemService(CURRENT_DATE, 0);
  const oil = buildTrackedItem({ lastService });
  const brakes = buildTrackedItem({ key: 'brakes', intervalDistance: 12_000, lastService });

  it.each([
    ['Health not set up yet', [buildTrackedItem()], 0],
    ['Nothing due', [oil, brakes], 100],
    ['Oil due in 1,000\u00a0km', [oil, brakes], 9000],
    ['Oil overdue by 500\u00a0km · 1 more due', [brakes, oil], 10_500],
  ])('says "%s"', (expectedText, items, currentOdometer) => {
    const health = evaluateVehicleHealth(
      { powertrain: 'petrol', currentOdometer },
      items,
      CURRENT_DATE,
    );

    expect(phrases.describeWorstItem(health, 'km')).toBe(expectedText);
  });
});
