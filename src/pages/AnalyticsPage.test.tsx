import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import type { ServiceRecord, Vehicle } from '@/domain/model';

import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

/** Opens Analytics for a vehicle that was bought at 50,000 mi and is now at 70,000 mi. */
async function openAnalytics(records: Partial<ServiceRecord>[], vehicle: Partial<Vehicle> = {}) {
  const app = await startTestApp();
  await app.account.entitlements.purchase();
  const { id } = await seedVehicle(app.database, { unit: 'mi', ...vehicle });
  await seedReading(app.database, id, 70_000);
  for (const record of records) await seedRecord(app.database, id, record);
  await app.render(`/vehicles/${id}/analytics`);
  await screen.findByText('· Daily Civic');
}

function createRepair(totalMinor: number, date = '2026-06-01'): Partial<ServiceRecord> {
  return { date, category: 'repair', totalMinor };
}

async function saveMonthlyCost(text: string): Promise<void> {
  fireEvent.press(screen.getByText('Add a replacement’s monthly cost'));
  fireEvent.changeText(await screen.findByLabelText('Monthly cost'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('the repair-worth indicator', () => {
  const WITH_PAYMENT = { replacementMonthlyCostMinor: 400_00 };

  it.each([
    [1200_00, '$100.00', '25%', 'Worth keeping'],
    [3600_00, '$300.00', '75%', 'Watch'],
    [6000_00, '$500.00', '125%', 'Consider replacing'],
  ])('explains repairs of %d minor units', async (totalMinor, monthly, percent, verdict) => {
    await openAnalytics([createRepair(totalMinor)], WITH_PAYMENT);

    expect(screen.getByText(verdict)).toBeOnTheScreen();
    const sentence = `Repairs cost ${monthly} a month this past year, ${percent} of the $400.00 replacement payment.`;
    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  it.each([
    [1000_00, '$0.10', '100%', 'Costs steady'],
    [2000_00, '$0.20', '200%', 'Costs rising'],
  ])('compares %d minor units with the earlier log', async (totalMinor, rate, percent, verdict) => {
    await openAnalytics([
      { date: '2025-01-11', odometer: 50_000, totalMinor: 1000_00 },
      { date: '2026-01-11', odometer: 60_000 },
      createRepair(totalMinor),
    ]);

    expect(screen.getByText(verdict)).toBeOnTheScreen();
    const sentence = `This past year cost ${rate} a mile, ${percent} of the $0.10 before it.`;
    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  it('names the one bill that decides the verdict', async () => {
    await openAnalytics([createRepair(5000_00), createRepair(100_00)], WITH_PAYMENT);

    expect(
      screen.getByText(/Without the \$5,000\.00 of Jun 1, 2026, it would be “Worth keeping”/),
    ).toBeOnTheScreen();
  });

  it('gives a young log a verdict once the monthly cost is entered', async () => {
    await openAnalytics([createRepair(1200_00)]);
    expect(screen.getByText('Not enough history')).toBeOnTheScreen();

    await saveMonthlyCost('400');

    expect(await screen.findByText('Worth keeping')).toBeOnTheScreen();
  });

  it('refuses a monthly cost of zero', async () => {
    await openAnalytics([createRepair(100_00)]);

    await saveMonthlyCost('0');

    expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  it('returns to the cost trend when the monthly cost is removed', async () => {
    await openAnalytics([createRepair(100_00)], WITH_PAYMENT);

    fireEvent.press(screen.getByText('Replacement cost'));
    fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

    expect(await screen.findByText('Not enough history')).toBeOnTheScreen();
  });
});

it('invites a first record when there is none', async () => {
  await openAnalytics([]);

  expect(screen.getByRole('button', { name: 'Add record' })).toBeOnTheScreen();
});

it('expands a recurring issue into its records', async () => {
  await openAnalytics([
    { ...createRepair(100_00), notes: 'Coolant leak' },
    createRepair(100_00),
    createRepair(100_00),
  ]);

  fireEvent.press(screen.getByText('3 times'));

  expect(await screen.findByText('Coolant leak')).toBeOnTheScreen();
});

it('tags recurring maintenance as routine', async () => {
  await openAnalytics([{}, {}, {}]);

  expect(screen.getByText('Routine · 3 times')).toBeOnTheScreen();
});

it('prices an overdue oil change at its last bill, for each time it falls due', async () => {
  // 10,000 mi a year with an interval of 6,214 mi: today and in about 227 days.
  await openAnalytics([
    { date: '2026-01-11', odometer: 60_000, itemKeys: ['oil'], totalMinor: 70_00 },
  ]);

  expect(screen.getByRole('button', { name: /^Oil/ })).toHaveTextContent(
    /Due now · 2 times.*\$140\.00/,
  );
});

it('steps through the cumulative cost for a screen reader', async () => {
  await openAnalytics([createRepair(100_00, '2026-03-01'), createRepair(50_00)]);
  const chart = screen.getByRole('adjustable', { name: 'Cumulative cost' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '$100.00, Through Mar 1, 2026' });
});

it('gives a sold vehicle neither a verdict nor expected services', async () => {
  await openAnalytics([createRepair(100_00)], { soldDate: '2026-12-01' });

  expect(screen.queryByText('Is it worth repairing?')).toBeNull();
  expect(screen.queryByText('Next 12 months')).toBeNull();
});
