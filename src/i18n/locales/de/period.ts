import type { Translation } from '../translation';

export const period: Translation<'period'> = {};
