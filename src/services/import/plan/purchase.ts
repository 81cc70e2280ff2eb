import type { CalendarDate, Vehicle } from '@/domain/model';
import { isPayerAmbiguous } from '@/domain/recordValidation';

import {
  type ImportChoices,
  NEW_VEHICLE,
  type PurchaseDraft,
  type RecordDraft,
  type VehiclePlan,
} from './planTypes';

type PlanWithoutPurchase = Omit<VehiclePlan, 'purchaseSource'>;
type Purchase = Pick<Vehicle, 'purchaseDate' | 'purchaseOdometer'>;

export function findEarliestDate(dates: CalendarDate[]): CalendarDate | null {
  return dates.reduce<CalendarDate | null>(
    (first, date) => (first === null || date < first ? date : first),
    null,
  );
}

function findLowestOdometer({ records, readings }: PlanWithoutPurchase): number | null {
  const odometers = [...records, ...readings].flatMap((entry) =>
    'isPaidByPreviousOwner' in entry && entry.isPaidByPreviousOwner ? [] : (entry.odometer ?? []),
  );
  return odometers.length === 0
    ? null
    : odometers.reduce((lowest, value) => Math.min(lowest, value));
}

function setNewPurchase(
  plan: PlanWithoutPurchase,
  purchaseRow: PurchaseDraft | null,
  enteredOdometer: number | undefined,
): VehiclePlan {
  const rowOdometer = purchaseRow?.odometer ?? null;
  const fileSource = rowOdometer === null ? 'lowestOdometer' : 'purchaseRow';
  return {
    ...plan,
    purchaseSource: enteredOdometer === undefined ? fileSource : 'entered',
    vehicle: {
      ...plan.vehicle,
      purchaseDate: purchaseRow?.date ?? null,
      purchaseOdometer: enteredOdometer ?? rowOdometer ?? findLowestOdometer(plan) ?? 0,
    },
  };
}

/** Returns the earlier of two purchases, field by field. An unknown date stays unknown. */
export function selectEarlierPurchase(current: Purchase, other: Purchase): Purchase {
  const { purchaseDate } = current;
  return {
    purchaseOdometer: Math.min(current.purchaseOdometer, other.purchaseOdometer),
    purchaseDate:
      purchaseDate && findEarliestDate([purchaseDate, other.purchaseDate ?? purchaseDate]),
  };
}

/** The owner's earlier costs need the earlier distance too, or the cost per distance is inflated. */
function movePurchaseBack(plan: VehiclePlan, purchaseRow: PurchaseDraft | null): VehiclePlan {
  const { vehicle, records } = plan;
  const purchase = selectEarlierPurchase(vehicle, {
    purchaseOdometer: purchaseRow?.odometer ?? findLowestOdometer(plan) ?? vehicle.purchaseOdometer,
    purchaseDate: purchaseRow?.date ?? findEarliestDate(records.map(({ date }) => date)),
  });
  const isMoved =
    purchase.purchaseOdometer !== vehicle.purchaseOdometer ||
    purchase.purchaseDate !== vehicle.purchaseDate;
  return isMoved
    ? { ...plan, purchaseSource: 'moved', vehicle: { ...vehicle, ...purchase } }
    : plan;
}

/** Sets the vehicle's purchase, and who paid for the records that precede it. */
export function applyPurchase(
  incompletePlan: PlanWithoutPurchase,
  purchaseRow: PurchaseDraft | null,
  choices: ImportChoices,
): { plan: VehiclePlan; earlierRecordCount: number } {
  const isNew = incompletePlan.target === NEW_VEHICLE;
  const enteredOdometer = choices.vehicles?.[incompletePlan.key]?.purchaseOdometer;
  const plan: VehiclePlan = isNew
    ? setNewPurchase(incompletePlan, purchaseRow, enteredOdometer)
    : { ...incompletePlan, purchaseSource: 'unchanged' };

  const isEarlier = (record: RecordDraft): boolean =>
    !record.isPaidByPreviousOwner &&
    !(isNew && record.isPayerStated) &&
    isPayerAmbiguous(record, plan.vehicle);
  const earlierRecordCount = plan.records.filter(isEarlier).length;
  if (earlierRecordCount === 0) return { plan, earlierRecordCount };

  if (choices.earlierPayer === 'previousOwner') {
    const records = plan.records.map((record) =>
      isEarlier(record) ? { ...record, isPaidByPreviousOwner: true } : record,
    );
    return { plan: { ...plan, records }, earlierRecordCount };
  }
  return { plan: isNew ? plan : movePurchaseBack(plan, purchaseRow), earlierRecordCount };
}
