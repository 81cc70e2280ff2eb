import { expect, it } from 'vitest';

import { buildTrackedItem } from '../../dev/testing/trackedItems';
import { getGuideTopic, getIntervalOrigin } from './guideTopic';

it.each([
  ['spark_plugs', 'petrol', null, 'spark_plugs'],
  ['spark_plugs', 'diesel', null, 'glow_plugs'],
  ['spark_plugs', 'hybrid', 'diesel', 'glow_plugs'],
  ['spark_plugs', 'hybrid', 'petrol', 'spark_plugs'],
  ['oil', 'diesel', null, 'oil'],
  ['battery', 'electric', null, 'electric_battery'],
  ['tires', 'electric', null, 'tires'],
] as const)('maps %s on %s (%s) to the topic %s', (itemKey, powertrain, hybridFuel, topic) => {
  expect(getGuideTopic(itemKey, { powertrain, hybridFuel })).toBe(topic);
});

it.each([
  [{}, 'default'],
  [{ intervalDays: 180 }, 'owner'],
  [{ key: 'custom' }, 'custom'],
  [{ source: 'manufacturer' }, 'manual'],
] as const)('maps oil with %j to the origin %s', (overrides, origin) => {
  expect(getIntervalOrigin(buildTrackedItem(overrides), 'km')).toBe(origin);
});
