import type { ItemKey, RecordCategory } from './model';

/** A category recurs from this many records within `CATEGORY_WINDOW_MONTH_COUNT`. */
export const MIN_CATEGORY_RECORD_COUNT = 3;
export const CATEGORY_WINDOW_MONTH_COUNT = 12;

/** An item or part recurs from this many `repair` records within `REPAIR_WINDOW_MONTH_COUNT`. */
export const MIN_REPAIR_RECORD_COUNT = 2;
export const REPAIR_WINDOW_MONTH_COUNT = 36;

export type IssueSubject =
  | { kind: 'category'; key: RecordCategory }
  /** `name` is set for a custom item only. */
  | { kind: 'item'; key: ItemKey; name: string | null }
  | { kind: 'part'; key: string; name: string };

export interface RecurringIssue {
  subject: IssueSubject;
  recordCount: number;
  /** The cost of a part's own lines, or the totals of a category's or item's records. */
  spendMinor: number;
}

export function isRoutine(subject: IssueSubject): boolean {
  return (
    subject.kind === 'category' && (subject.key === 'maintenance' || subject.key === 'inspection')
  );
}

/** Routine work comes last; otherwise the most frequent, then the most expensive, comes first. */
export function compareIssues(left: RecurringIssue, right: RecurringIssue): number {
  return (
    Number(isRoutine(left.subject)) - Number(isRoutine(right.subject)) ||
    right.recordCount - left.recordCount ||
    right.spendMinor - left.spendMinor
  );
}
