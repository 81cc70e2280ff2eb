import { expect, it } from 'vitest';

import { listItemPresets } from './customItems';

it('offers a timing belt to a hybrid', () => {
  expect(listItemPresets('hybrid').map((preset) => preset.key)).toContain('timing_belt');
});

it('offers no engine parts to an electric vehicle', () => {
  expect(listItemPresets('electric').map((preset) => preset.key)).toEqual([
    'inspection',
    'tire_rotation',
    'brake_fluid',
    'wiper_blades',
    'registration',
  ]);
});
