import { useTranslation } from 'react-i18next';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { toCalendarDate } from '@/domain/calendarDate';

import { useFormatter } from '../useFormatter';
import { useEntitlement } from './useEntitlement';

/** Describes the entitlement in one line. */
export function useEntitlementStatus(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const currentDate = useCurrentDate();
  const entitlement = useEntitlement().data;

  if (entitlement === undefined) return t('common.loading');
  if (!entitlement.isPro) return t('paywall.status.inactive');
  if (entitlement.expiresAt === null) return t('paywall.status.active');
  const expiryDate = toCalendarDate(new Date(entitlement.expiresAt));
  return expiryDate < currentDate
    ? t('paywall.status.unconfirmed')
    : t('paywall.status.activeUntil', { date: formatDate(expiryDate) });
}
