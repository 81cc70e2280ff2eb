import type { Entitlement } from '@/domain/entitlement';

import type { ApiClient } from '../api/apiClient';
import type { Billing } from './billing';

interface EntitlementResponse {
  pro: boolean;
  expiresAt: string | null;
}

/** Reads the entitlement that the server's operator has granted. It sells nothing. */
export function createServerBilling(api: ApiClient): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const { data } = await api.get<EntitlementResponse>('/account/entitlement');
    return { isPro: data.pro, expiresAt: data.expiresAt };
  }

  return {
    getOffer: () => Promise.resolve(null),
    getEntitlement,
    purchase: () => Promise.resolve({ status: 'unavailable' }),
    restore: getEntitlement,
  };
}
