import { expect, it } from '@jest/globals';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AccountProvider } from '@/contexts/AccountContext';
import { saveRecords } from '@/db/records/recordWrites';

import { buildRecord, seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { startTestApp } from '../../../dev/testing/testApp';
import { useHistoryPages } from './useHistory';

it('lists a new record first after the newest page was evicted and loaded again', async () => {
  const { runtime, database } = await startTestApp();
  const { id: vehicleId } = await seedVehicle(database);
  const records = Array.from({ length: 550 }, () => buildRecord(vehicleId, { date: '2026-06-01' }));
  await database.write((transaction) => saveRecords(transaction, records));
  const filter = { vehicleId };
  const session = runtime.session.store.getState();
  const { result } = renderHook(() => useHistoryPages(filter), {
    wrapper: ({ children }) => <AccountProvider session={session}>{children}</AccountProvider>,
  });
  const getFirstPage = () => result.current.query.data?.pages[0];
  await waitFor(
    () => {
      result.current.loadPage('older');
      expect(getFirstPage()?.newerPage).toMatchObject({ direction: 'newer' });
    },
    { timeout: 20_000 },
  );
  act(() => result.current.loadPage('newer'));
  await waitFor(() => expect(getFirstPage()?.newerPage).toBeNull());

  await act(() => seedRecord(database, vehicleId, { notes: 'Saved just now' }));

  await waitFor(() => expect(getFirstPage()?.records[0]?.record.notes).toBe('Saved just now'));
});
