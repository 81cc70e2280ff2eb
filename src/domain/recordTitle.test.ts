import { describe, expect, it } from 'vitest';

import { buildRecordTitle } from './recordTitle';

const source = {
  itemNames: ['Oil', 'Air filter'],
  partNames: ['0W-20', 'Filter'],
  notes: '\n Spring service \r\nSecond line',
  categoryName: 'Maintenance',
};
const sourceWithNotes = { ...source, itemNames: [], partNames: [] };

describe('buildRecordTitle', () => {
  it('lists the items', () => {
    expect(buildRecordTitle(source)).toBe('Oil, Air filter');
  });

  it('lists the parts of a record without items', () => {
    expect(buildRecordTitle({ ...source, itemNames: [] })).toBe('0W-20, Filter');
  });

  it('takes the first line of notes without items or parts', () => {
    expect(buildRecordTitle(sourceWithNotes)).toBe('Spring service');
  });

  it('truncates a long line between code points', () => {
    expect(buildRecordTitle({ ...sourceWithNotes, notes: '🔧'.repeat(90) })).toBe(
      `${'🔧'.repeat(80)}…`,
    );
  });

  it('falls back to the category', () => {
    expect(buildRecordTitle({ ...sourceWithNotes, notes: ' ' })).toBe('Maintenance');
  });
});
