import { describe, expect, it } from 'vitest';

import { seedVehicle } from '../../../dev/testing/builders';
import { listPlannedRecords, listSkipReasons, planContent } from '../../../dev/testing/importFiles';
import { FUELIO_CSV, FUELLY_SERVICES_CSV, SHEET_CSV } from '../../../dev/testing/importFixtures';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { ALL_CURRENCIES, NEW_VEHICLE, SKIP_VEHICLE } from './plan/planTypes';

const UNNAMED_VEHICLE = 'vehicle:';

function buildDateSheet(...dates: string[]): string {
  return ['Date,Work', ...dates.map((date) => `${date},Wipers`)].join('\n');
}

function buildCostSheet(...costs: string[]): string {
  return ['Date;Work;Cost', ...costs.map((cost) => `2026-01-15;Wipers;${cost}`)].join('\n');
}

function buildOdometerSheet(...odometers: number[]): string {
  const rows = odometers.map((odometer, index) => `2026-0${index + 1}-15,${odometer},Wipers,10`);
  return ['Date,Odometer,Work,Cost', ...rows].join('\n');
}

async function setUpVehicle(overrides: Parameters<typeof seedVehicle>[1]) {
  const database = await openTestDatabase();
  return { database, vehicle: await seedVehicle(database, overrides) };
}

describe('date order', () => {
  it.each([
    [['03/04/2026', '25/04/2026'], '2026-04-03'],
    [['03/04/2026', '04/25/2026'], '2026-03-04'],
    [['03.04.2026', '05.04.2026'], '2026-04-03'],
    [['01/01/2026', '02/02/2026'], '2026-01-01'],
  ])('is decided by the whole file: %j', async (dates, firstDate) => {
    expect(await planContent(buildDateSheet(...dates))).toMatchObject({
      firstDate,
      ambiguities: [],
    });
  });

  it('is asked when no date decides it', async () => {
    const { ambiguities } = await planContent(buildDateSheet('01/01/2026', '03/04/2026'));

    expect(ambiguities).toMatchObject([
      { kind: 'dateOrder', options: ['monthFirst', 'dayFirst'], example: '03/04/2026' },
    ]);
  });

  it('follows the answer', async () => {
    const plan = await planContent(buildDateSheet('03/04/2026'), { dateOrder: 'dayFirst' });

    expect(plan.firstDate).toBe('2026-04-03');
  });

  it('is asked when the file mixes both, and the other rows are skipped', async () => {
    const plan = await planContent(buildDateSheet('25/04/2026', '26/04/2026', '04/27/2026'));

    expect(plan.ambiguities).toMatchObject([
      { kind: 'dateOrder', options: ['dayFirst', 'monthFirst'] },
    ]);
    expect(listSkipReasons(plan)).toEqual([[4, 'dateInvalid']]);
  });
});

describe('decimal mark', () => {
  it.each([
    [['1.250', '9,50'], 125_950],
    [['1,250', '9.50'], 125_950],
    [['1.250', '9.50'], 1075],
    [['9,50', '9.50'], 1900],
  ])('is decided by the whole file: %j', async (costs, totalMinor) => {
    expect(await planContent(buildCostSheet(...costs))).toMatchObject({
      totalMinor,
      ambiguities: [],
    });
  });

  it.each([[['1.250', '80']], [['1.250', '9,50', '9.50']]])('is asked for %j', async (costs) => {
    expect((await planContent(buildCostSheet(...costs))).ambiguities).toEqual([
      { kind: 'decimalMark', options: [',', '.'], example: '1.250' },
    ]);
  });

  it('follows the answer', async () => {
    expect((await planContent(buildCostSheet('1.250'), { decimalMark: '.' })).totalMinor).toBe(125);
  });
});

describe('currencies', () => {
  const mixedSheet = buildCostSheet('$10', 'USD 20', '70RM');

  it('asks when they are mixed, and imports only the main one by default', async () => {
    const plan = await planContent(mixedSheet);

    expect(plan.ambiguities).toEqual([
      {
        kind: 'currency',
        options: [
          { currency: 'USD', rowCount: 2 },
          { currency: 'MYR', rowCount: 1 },
        ],
      },
    ]);
    expect(listSkipReasons(plan)).toEqual([[4, 'otherCurrency']]);
  });

  it.each([
    ['MYR', 7000],
    [ALL_CURRENCIES, 10_000],
  ])('follows the answer %s', async (currency, totalMinor) => {
    expect((await planContent(mixedSheet, { currency })).totalMinor).toBe(totalMinor);
  });

  it('asks when a few rows carry a foreign sign', async () => {
    expect((await planContent(buildCostSheet('10', '20', '€30'))).ambiguities).toMatchObject([
      { kind: 'currency' },
    ]);
  });

  it("reports a single currency that is not the account's", async () => {
    expect(await planContent(buildCostSheet('€10', '20 EUR'))).toMatchObject({
      foreignCurrencies: ['EUR'],
      ambiguities: [],
    });
  });
});

describe('implausible odometers', () => {
  it.each([
    ['too high in the middle', [10_000, 120_000, 14_000, 16_000], 3],
    ['too low in the middle', [10_000, 12_000, 1400, 16_000], 4],
    ['too high at the end', [195_000, 197_000, 1_999_105], 4],
    ['too high at the start', [100_000, 12_000, 14_000], 2],
    ['too low at the start', [19_500, 197_000, 199_000], 2],
  ])('asks about a value that is %s', async (_, odometers, rowNumber) => {
    expect((await planContent(buildOdometerSheet(...odometers))).ambiguities).toMatchObject([
      { kind: 'implausibleOdometers', count: 1, example: { rowNumber } },
    ]);
  });

  it('accepts rounded values that disagree slightly', async () => {
    expect(
      (await planContent(buildOdometerSheet(10_000, 12_400, 12_000, 14_000))).ambiguities,
    ).toEqual([]);
  });

  it('keeps the record and its cost when the value is left out', async () => {
    const plan = await planContent(buildOdometerSheet(10_000, 120_000, 14_000), {
      implausibleOdometers: 'omit',
    });

    expect(listPlannedRecords(plan).map(({ odometer }) => odometer)).toEqual([
      10_000,
      null,
      14_000,
    ]);
    expect(plan.totalMinor).toBe(3000);
  });
});

describe('target vehicle', () => {
  it("is new, in the account's unit, in an empty garage", async () => {
    expect((await planContent(SHEET_CSV)).vehicles).toMatchObject([
      {
        target: NEW_VEHICLE,
        vehicle: { name: 'Imported vehicle', unit: 'mi', purchaseOdometer: 61_200 },
      },
    ]);
  });

  it('takes the name, unit and purchase odometer that the user enters', async () => {
    const choice = { name: 'Wagon', purchaseOdometer: 60_000 };

    const { vehicles } = await planContent(SHEET_CSV, {
      unit: 'km',
      vehicles: { [UNNAMED_VEHICLE]: choice },
    });

    expect(vehicles[0]?.vehicle).toMatchObject({ ...choice, unit: 'km' });
  });

  it('is the only vehicle of the garage when the file names none', async () => {
    const { database, vehicle } = await setUpVehicle({ unit: 'km' });

    expect((await planContent(SHEET_CSV, {}, database)).vehicles).toMatchObject([
      { target: vehicle.id, sourceUnit: 'km' },
    ]);
  });

  it('is matched by name, and otherwise new', async () => {
    const { database, vehicle } = await setUpVehicle({ name: 'commuter', purchaseOdometer: 0 });

    const { vehicles } = await planContent(FUELLY_SERVICES_CSV, {}, database);

    expect(vehicles.map(({ target }) => target)).toEqual([vehicle.id, NEW_VEHICLE]);
  });

  it("converts the file's kilometers for a vehicle in miles", async () => {
    const { database } = await setUpVehicle({ name: 'Family Estate', unit: 'mi' });

    const [record] = listPlannedRecords(await planContent(FUELIO_CSV, {}, database));

    expect(record?.odometer).toBe(58_409);
  });

  it('can be left out', async () => {
    const plan = await planContent(FUELLY_SERVICES_CSV, {
      vehicles: { 'vehicle:weekend': { target: SKIP_VEHICLE } },
    });

    expect(plan.totalMinor).toBe(5840);
    expect(listSkipReasons(plan)).toContainEqual([6, 'vehicleNotSelected']);
  });
});

describe('records from before the purchase', () => {
  const purchase = { unit: 'mi', purchaseDate: '2026-01-01', purchaseOdometer: 70_000 } as const;

  it("move the purchase back when they are the owner's", async () => {
    const { database } = await setUpVehicle(purchase);

    expect(await planContent(SHEET_CSV, { earlierPayer: 'owner' }, database)).toMatchObject({
      ambiguities: [{ kind: 'earlierPayer', recordCount: 2 }],
      totalMinor: 57_315,
      vehicles: [
        {
          purchaseSource: 'moved',
          vehicle: { purchaseDate: '2025-03-14', purchaseOdometer: 61_200 },
        },
      ],
    });
  });

  it("stay out of the total when they are a previous owner's", async () => {
    const { database } = await setUpVehicle(purchase);

    expect(await planContent(SHEET_CSV, { earlierPayer: 'previousOwner' }, database)).toMatchObject(
      {
        recordCount: 4,
        previousOwnerRecordCount: 2,
        totalMinor: 9625,
        vehicles: [{ purchaseSource: 'unchanged', vehicle: purchase }],
      },
    );
  });
});
