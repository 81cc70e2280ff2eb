import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { listRecentRecords } from '@/db/records/recordQueries';
import type { ServiceRecord } from '@/domain/model';

/** Longer than every debounce delay and sheet transition. */
const SETTLE_STEP_MS = 350;

/** React renders when a step ends, so a debounce, its query and the result take one step each. */
const SETTLE_STEP_COUNT = 3;

export async function waitUntilSettled(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitUntilSettled();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilSettled();
}

export async function fillTotal(text: string): Promise<void> {
  await pressControl(/^Edit total/);
  await fillField('Total', text);
}

/** The vehicle's stored records, newest first. */
export async function listSavedRecords(
  database: Database,
  vehicleId: string,
): Promise<ServiceRecord[]> {
  const views = await database.read((executor) => listRecentRecords(executor, vehicleId, 100));
  return views.map((view) => view.record);
}
