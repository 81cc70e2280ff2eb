import type { ItemService, TrackedItem } from '@/domain/itemHealth';
import type { CalendarDate } from '@/domain/model';

export function buildItemService(date: CalendarDate, odometer: number | null): ItemService {
  return { recordId: `record-${date}`, date, odometer };
}

/** Defaults to oil, every 10,000 or 365 days, without a service record. */
export function buildTrackedItem(overrides: Partial<TrackedItem> = {}): TrackedItem {
  return {
    id: `item-${overrides.key ?? 'oil'}`,
    vehicleId: 'vehicle',
    key: 'oil',
    name: null,
    intervalDistance: 10_000,
    intervalDays: 365,
    source: 'general',
    initialDueDate: null,
    lastService: null,
    ...overrides,
  };
}
