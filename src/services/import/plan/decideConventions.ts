import type { CalendarDate } from '@/domain/model';
import type { Scheduler } from '@/services/tasks/scheduler';

import type { SourceEntry, SourceLayout } from '../formats/sourceFormat';
import { type DatesByOrder, parseDateCell, removeTimeOfDay } from '../values/dates';
import { inferDateOrder, inferDecimalMark } from '../values/fileConventions';
import { type DecimalMark, type NumberCell, splitNumberCell } from '../values/numbers';
import type { Ambiguity, ImportChoices, ImportContext } from './planTypes';

export interface FileConventions {
  decimalMark: DecimalMark;
  /** Reads the date cell of one of the entries. Null when it is no date in the file's order. */
  getDate(text: string): CalendarDate | null;
  ambiguities: Ambiguity[];
}

/** Decides the date order and the decimal mark once, from every row of the file. */
export async function decideConventions(
  entries: SourceEntry[],
  layout: SourceLayout,
  options: { choices: ImportChoices; context: ImportContext; scheduler: Scheduler },
): Promise<FileConventions> {
  const { choices, context, scheduler } = options;
  const datesByText = new Map<string, DatesByOrder>();
  const amountsByText = new Map<string, NumberCell>();

  await scheduler.forEach(entries, (entry) => {
    const dateText = removeTimeOfDay(entry.date);
    if (!datesByText.has(dateText)) {
      datesByText.set(dateText, parseDateCell(dateText, context.currentDate));
    }
    if (entry.kind !== 'cost') return;
    for (const text of [entry.total, entry.labor, entry.partsCost]) {
      const amount = text && !amountsByText.has(text) && splitNumberCell(text);
      if (amount) amountsByText.set(text, amount);
    }
  });

  const dateOrder = inferDateOrder(datesByText, layout.dateOrder, context.dateOrder);
  const decimalMark = inferDecimalMark([...amountsByText.values()], layout.decimalMark);
  const ambiguities: Ambiguity[] = [];
  if (dateOrder.ambiguity) {
    const datesByOrder = parseDateCell(dateOrder.ambiguity.example, context.currentDate);
    ambiguities.push({ kind: 'dateOrder', ...dateOrder.ambiguity, datesByOrder });
  }
  if (decimalMark.ambiguity) ambiguities.push({ kind: 'decimalMark', ...decimalMark.ambiguity });

  const order = choices.dateOrder ?? dateOrder.value;
  return {
    decimalMark: choices.decimalMark ?? decimalMark.value,
    getDate: (text) => datesByText.get(removeTimeOfDay(text))?.[order] ?? null,
    ambiguities,
  };
}
