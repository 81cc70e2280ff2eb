import type { Translation } from '../translation';

export const analytics: Translation<'analytics'> = {};
