import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createHealthPhrases, type HealthPhrases } from '@/i18n/healthPhrases';

import { useFormatter } from '../useFormatter';

export function useHealthPhrases(): HealthPhrases {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createHealthPhrases(t, formatter), [t, formatter]);
}
