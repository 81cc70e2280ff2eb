import type { Entitlement } from '@/domain/entitlement';

import type { ApiClient } from '../api/apiClient';
import type { ApiSchemas } from '../api/apiTypes';
import type { Billing } from './billing';

/** Reads the entitlement that the server's operator has granted. It sells nothing. */
export function createServerBilling(api: ApiClient): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const { data } = await api.get<ApiSchemas['Entitlement']>('/account/entitlement');
    return { isPro: data.pro, expiresAt: data.expiresAt };
  }

  return {
    getOffer: () => Promise.resolve(null),
    getEntitlement,
    purchase: () => Promise.resolve({ status: 'unavailable' }),
    restore: getEntitlement,
  };
}
