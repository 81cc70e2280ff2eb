import { router } from 'expo-router';

import type { HealthItem } from '@/domain/model';

type ItemReference = Pick<HealthItem, 'vehicleId' | 'key'>;

export function openItemGuide({ vehicleId, key }: ItemReference): void {
  router.push(`/vehicles/${vehicleId}/items/${key}`);
}

export function openItemRecordForm({ vehicleId, key }: ItemReference): void {
  router.push({ pathname: '/records/new', params: { vehicleId, itemKey: key } });
}

export function openHealthSetup(vehicleId: string): void {
  router.push(`/vehicles/${vehicleId}/setup`);
}
