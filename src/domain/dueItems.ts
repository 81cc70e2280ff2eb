import { listProbablyDueItems, type VehicleUsage } from './forecast';
import type { ItemHealth } from './itemHealth';
import type { CalendarDate, Vehicle } from './model';
import { isOwned } from './vehicle';
import { compareWorstFirst, listAttentionItems, type VehicleHealth } from './vehicleHealth';

export interface VehicleState {
  vehicle: Vehicle;
  currentOdometer: number;
  health: VehicleHealth;
  usage: VehicleUsage | null;
}

export interface DueItem {
  vehicle: Vehicle;
  item: ItemHealth;
}

function collectItems(
  states: VehicleState[],
  selectItems: (state: VehicleState) => ItemHealth[],
): DueItem[] {
  return states
    .filter(({ vehicle }) => isOwned(vehicle))
    .flatMap((state) => selectItems(state).map((item) => ({ vehicle: state.vehicle, item })))
    .sort((left, right) => compareWorstFirst(left.item, right.item));
}

/** Lists the due soon and overdue items of all unsold vehicles, worst first. */
export function listDueItems(states: VehicleState[]): DueItem[] {
  return collectItems(states, ({ health }) => listAttentionItems(health));
}

/** Lists the items of unsold vehicles whose status a stale odometer probably understates. */
export function listStaleOdometerItems(
  states: VehicleState[],
  currentDate: CalendarDate,
): DueItem[] {
  return collectItems(states, ({ health, currentOdometer, usage }) =>
    listProbablyDueItems(health.items, currentOdometer, usage, currentDate),
  );
}
