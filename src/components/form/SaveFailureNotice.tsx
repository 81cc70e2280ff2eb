import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

export function SaveFailureNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="danger" message={t('common.saveFailed')} />;
}
