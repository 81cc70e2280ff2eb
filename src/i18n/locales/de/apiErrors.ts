import type { Translation } from '../translation';

export const apiErrors: Translation<'apiErrors'> = {};
