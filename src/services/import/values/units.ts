import type { DistanceUnit } from '@/domain/model';

const KILOMETER_WORD = /(^|[^a-z])(kms?|kilomet[a-z]*)($|[^a-z])|км/i;
const MILE_WORD = /(^|[^a-z])(mi|miles?|meilen?)($|[^a-z])|мил/i;

/** Finds the unit in a header or cell, such as `Odo (km)`, `MILE` or `68,450 mi`. */
export function findDistanceUnit(text = ''): DistanceUnit | undefined {
  if (KILOMETER_WORD.test(text)) return 'km';
  return MILE_WORD.test(text) ? 'mi' : undefined;
}
