import type { Entitlement } from '@/domain/entitlement';

import type { ApiClient } from '../api/apiClient';
import type { components } from '../api/generated/schema';
import type { Billing } from './billing';

type EntitlementResponse = components['schemas']['Entitlement'];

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
