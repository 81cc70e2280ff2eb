import type { Translation } from '../translation';

export const widget: Translation<'widget'> = {};
