import type { Translation } from '../translation';

export const exportText: Translation<'export'> = {};
