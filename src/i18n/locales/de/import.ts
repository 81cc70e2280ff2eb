import type { Translation } from '../translation';

export const importText: Translation<'import'> = {};
