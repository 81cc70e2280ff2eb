import type { Translation } from '../translation';

export const guide: Translation<'guide'> = {};
