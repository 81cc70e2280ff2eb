import { router } from 'expo-router';

export function openRecordForm(vehicleId: string): void {
  router.push({ pathname: '/records/new', params: { vehicleId } });
}
