import type { Translation } from '../translation';

export const odometer: Translation<'odometer'> = {};
