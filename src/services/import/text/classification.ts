import type { RecordCategory } from '@/domain/model';

import { normalizeLabel } from './normalizeLabel';

// All patterns match text after `normalizeLabel`.

const FUEL =
  /^(fuel|gas|gasoline|petrol|diesel|fill ?ups?|fuel ?ups?|refuell?(ing)?|charging|tanken|tankung|getankt|benzin|kraftstoff|sprit|laden)$/;

const PURCHASE =
  /^((car|vehicle|truck|van|initial) )?(purchased?|bought)( (the |a |new |used )*(car|vehicle|truck|van|bike|it|price|cost))?( (from|for|at) .*)?$|^(auto|fahrzeug)? ?(kauf|gekauft|kaufpreis|anschaffung)$/;

const SALE =
  /^((car|vehicle) )?(sold|sale)( (the )?(car|vehicle|truck|van))?$|^(auto|fahrzeug)? ?verkauft?$/;

const ODOMETER_READING = /^(odometer( reading| update)?|mileage|reading|kilometerstand|km stand)$/;

const INSPECTION_WORDS =
  '(state |safety |annual |vehicle |emissions? |smog )*(inspection|mot|smog|emissions?)( test| check| fee)?|tuv( au)?|tuev|hu( au)?|hauptuntersuchung|supervisory board';
const INSPECTION = new RegExp(`^(${INSPECTION_WORDS})$`);

const RUNNING_COST =
  /^((car|vehicle|auto|road|annual|kfz) )*(insurance|tax(es)?|registration|licen[sc]e|tolls?|parking|fines?|tickets?|loan|lease|leasing|financing|payment|refund|\w*versicherung|\w*steuer|zulassung|maut|vignette|parken|parkgebuhr\w*|bussgeld|strafzettel|finanzierung)( (renewal|premium|fees?|payment|ticket|fine|tax|\d{4}))*$/;

const REPAIR =
  /\b(repair\w*|fix\w*|leak\w*|broken|fault\w*|\w*reparatur\w*|repariert|defekt\w*|instand\w*)\b/;
const MAINTENANCE = /^(maintenance|service|wartung|inspektion)$/;
const REPLACEMENT = /^(part replacement|(replacement |spare )?parts?|(ersatz)?teile)$/;
const OTHER =
  /^(other|misc\w*|upgrades?|tuning|accessor\w*|(car )?wash(ing)?|cleaning|care|sonstiges|zubehor|(auto)?wasche|pflege)$/;
const LABOR =
  /^(labou?r( costs?)?|man hours|arbeit(szeit|slohn|skosten)?|mao de obra|mano de obra|стоимость работы)$/;

export type LabelMeaning = 'fuel' | 'purchase' | 'sale' | 'reading' | 'nonServiceCost';

/** Recognizes a label that as a whole names something other than work on the vehicle. */
export function findLabelMeaning(text: string): LabelMeaning | null {
  const label = normalizeLabel(text);
  if (FUEL.test(label)) return 'fuel';
  if (PURCHASE.test(label)) return 'purchase';
  if (SALE.test(label)) return 'sale';
  if (ODOMETER_READING.test(label)) return 'reading';
  return RUNNING_COST.test(label) || INSPECTION.test(label) ? 'nonServiceCost' : null;
}

/** Returns the category that a category name or a description states, or null for none. */
export function findCategory(text: string): RecordCategory | null {
  const label = normalizeLabel(text);
  if (MAINTENANCE.test(label)) return 'maintenance';
  if (INSPECTION.test(label)) return 'inspection';
  if (REPAIR.test(label)) return 'repair';
  if (REPLACEMENT.test(label)) return 'part_replacement';
  return OTHER.test(label) ? 'other' : null;
}

export function isLaborLabel(text: string): boolean {
  return LABOR.test(normalizeLabel(text));
}
