import { countBy } from 'es-toolkit';

import { DATE_ORDERS, type DateOrder, type DatesByOrder } from './dates';
import { type DecimalMark, findDecimalMark, isAmbiguousNumber, type NumberCell } from './numbers';

/** A convention as inferred from a whole file. */
export interface Inference<Value> {
  /** The likeliest value. */
  value: Value;
  /** Set when the file allows several values with different results. */
  ambiguity: { options: Value[]; example: string } | null;
}

const DOTTED_DATE = /^\d{1,2}\. ?\d{1,2}\./;

/**
 * `datesByText` holds every distinct date cell. `declaredOrder` is what the format states, and
 * `localeOrder` is only a guess, which is proposed when the dates leave the order open.
 */
export function inferDateOrder(
  datesByText: Map<string, DatesByOrder>,
  declaredOrder: DateOrder | undefined,
  localeOrder: DateOrder,
): Inference<DateOrder> {
  const dates = [...datesByText].filter(([, datesByOrder]) =>
    DATE_ORDERS.some((order) => datesByOrder[order] !== datesByOrder.dayFirst),
  );
  const countValidDates = (order: DateOrder): number =>
    dates.filter(([, datesByOrder]) => datesByOrder[order] !== null).length;
  const highestCount = Math.max(...DATE_ORDERS.map(countValidDates));
  const bestOrders = DATE_ORDERS.filter((order) => countValidDates(order) === highestCount);

  // Only locales that put the day first separate a date with points.
  const isDotted = dates.every(([text]) => DOTTED_DATE.test(text));
  const impliedOrder = declaredOrder ?? (isDotted ? 'dayFirst' : undefined);
  const [value = localeOrder] = [impliedOrder, localeOrder, ...bestOrders].filter(
    (order) => order !== undefined && bestOrders.includes(order),
  );

  const isAlternative = (order: DateOrder): boolean =>
    bestOrders.includes(order)
      ? value !== impliedOrder
      : // The file mixes both orders, so one group of rows is misread or skipped either way.
        order !== 'yearFirst' && dates.some(([, date]) => date[value] === null && date[order]);
  const alternatives = DATE_ORDERS.filter((order) => order !== value && isAlternative(order));
  const differingDates = dates.filter(([, date]) =>
    alternatives.some((order) => date[order] !== date[value]),
  );
  const example =
    differingDates.find(([, date]) => [value, ...alternatives].every((order) => date[order])) ??
    differingDates[0];

  return {
    value,
    ambiguity: example ? { options: [value, ...alternatives], example: example[0] } : null,
  };
}

/** The mark decides only amounts such as `1,234`. Every other amount shows its own. */
export function inferDecimalMark(
  amounts: NumberCell[],
  declaredMark: DecimalMark | undefined,
): Inference<DecimalMark> {
  const counts = countBy(amounts, (amount) => findDecimalMark(amount) ?? 'none');
  const pointCount = counts['.'] ?? 0;
  const commaCount = counts[','] ?? 0;
  const example = amounts.find(isAmbiguousNumber)?.digits;

  if (pointCount === 0 && commaCount === 0 && declaredMark) {
    return { value: declaredMark, ambiguity: null };
  }
  // Without evidence, three digits after a mark are more often thousands than a fraction.
  const isComma = pointCount === commaCount ? example?.includes('.') : commaCount > pointCount;
  const options: DecimalMark[] = isComma ? [',', '.'] : ['.', ','];
  const isDecided = pointCount > 0 !== commaCount > 0;
  return {
    value: isComma ? ',' : '.',
    ambiguity: isDecided || example === undefined ? null : { options, example },
  };
}
