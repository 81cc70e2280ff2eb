import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentDate } from '@/contexts/CurrentDateContext';

import { useFormatter } from '../useFormatter';
import { createFieldSchemas, type FieldSchemas } from './fieldSchemas';

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  return useMemo(
    () => createFieldSchemas({ t, formatter, currentDate }),
    [t, formatter, currentDate],
  );
}
