import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';

/** Returns the function that reports a failed write outside a form. */
export function useSaveFailureToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast({ tone: 'danger', message: t('common.saveFailed') });
}
