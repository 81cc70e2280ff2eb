import type { CalendarDate } from '@/domain/model';

/** The export would exceed a stated limit. */
export class ExportLimitError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ExportLimitError';
  }
}

/** Joins the parts with hyphens, without the characters that file systems or URIs reserve. */
export function buildFileBaseName(parts: string[], date: CalendarDate): string {
  return [...parts, date]
    .join(' ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')
    .replace(/^-/, '');
}
