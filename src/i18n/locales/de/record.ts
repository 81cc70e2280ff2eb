import type { Translation } from '../translation';

export const record: Translation<'record'> = {};
