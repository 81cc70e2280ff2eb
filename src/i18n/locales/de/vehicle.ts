import type { Translation } from '../translation';

export const vehicle: Translation<'vehicle'> = {};
