import { resolveLocale } from '@/services/locale/locale';

import { useServices } from './useServices';
import { useSetting } from './useSetting';

/** Returns the BCP 47 locale in which dates and numbers are shown and typed. */
export function useLocale(): string {
  const [language] = useSetting('language');
  return resolveLocale(language, useServices().region);
}
