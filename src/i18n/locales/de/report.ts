import type { Translation } from '../translation';

export const report: Translation<'report'> = {};
