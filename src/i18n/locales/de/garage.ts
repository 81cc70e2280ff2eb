import type { Translation } from '../translation';

export const garage: Translation<'garage'> = {};
