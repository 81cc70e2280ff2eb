import { describe, expect, it } from 'vitest';

import {
  listPlannedRecords,
  listSkipReasons,
  planContent,
} from '../../../../dev/testing/importFiles';
import { findSheetTable, proposeColumnMapping } from './columnMapping';

function proposeMapping(...lines: string[]) {
  const rows = lines.map((line, index) => ({
    rowNumber: index + 1,
    cells: line.split('|'),
    hasJoinedCells: false,
  }));
  return proposeColumnMapping(findSheetTable(rows));
}

describe('the proposed column mapping', () => {
  it('ignores columns about the next service', () => {
    expect(
      proposeMapping(
        'id|next_due_date|next_due_miles|Service date|Total Mileage|job|Price',
        '1|2027-01-01|9000|2026-01-01|4000|Oil|30',
      ),
    ).toEqual({ date: 3, odometer: 4, description: 5, total: 6 });
  });

  it('prefers the total to the costs that it sums', () => {
    expect(
      proposeMapping(
        'Date|Work|Parts|Labor Cost|Cost per mile|Total',
        '2026-01-01|Oil|30.00|20.00|0.1|54.00',
      ),
    ).toEqual({
      date: 0,
      description: 1,
      partsCost: 2,
      labor: 3,
      total: 5,
    });
  });

  it.each([
    ['oldest first', ['2026-01-01|10|10', '2026-02-01|20|30', '2026-03-01|5|35']],
    ['newest first', ['2026-03-01|5|35', '2026-02-01|20|30', '2026-01-01|10|10']],
  ])('does not take a running total for the cost, %s', (_, rows) => {
    expect(proposeMapping('Date|Cost|Total', ...rows)).toEqual({ date: 0, total: 1 });
  });

  it('takes a parts column with text for part names', () => {
    expect(proposeMapping('Date|Parts|Cost', '2026-01-01|Wiper blades|30')).toEqual({
      date: 0,
      partNames: 1,
      total: 2,
    });
  });

  it.each([
    ['unknown headers', ['Päivä|Lukema|Työ|Hinta']],
    ['no header', []],
  ])('goes by content with %s', (_, headers) => {
    expect(
      proposeMapping(
        ...headers,
        '14.3.2026|61200|Öljynvaihto|64,90',
        '2.5.2026|63000|Jarrut|120,00',
      ),
    ).toEqual({
      date: 0,
      odometer: 1,
      description: 2,
      total: 3,
    });
  });
});

describe('rows that are not data', () => {
  it('do not change the result', async () => {
    const plan = await planContent(
      [
        'Service log,,,',
        'Exported,2026-12-01,,',
        'When,,What,',
        'Date,Odometer,Work,Cost',
        ',km,,USD',
        '2026-01-15,1000,Oil,10.00',
        'Subtotal 2026,,,10.00',
        'Date,Odometer,Work,Cost',
        '2026-02-15,2000,Total brake job,20.00',
        ',,Total:,30.00',
      ].join('\n'),
    );

    expect(plan).toMatchObject({
      recordCount: 2,
      totalMinor: 3000,
      skippedRows: [],
      vehicles: [{ sourceUnit: 'km' }],
    });
  });

  it('leave nothing to import in a file with only a header', async () => {
    expect(await planContent('Date,Work,Cost\n')).toMatchObject({
      recordCount: 0,
      skippedRows: [],
    });
  });
});

describe('row types', () => {
  it('tells fuel, the purchase and running costs from work', async () => {
    const plan = await planContent(
      [
        'Date,Odometer,Description,Cost',
        '2026-01-05,50000,Bought the car,9000',
        '2026-01-20,50400,Fuel,48.10',
        '2026-02-01,,Car insurance,600',
        '2026-02-02,50900,State inspection,35',
        '2026-03-01,51500,Bought new tires,400',
        '2026-04-01,52000,Sold,8000',
      ].join('\n'),
    );

    expect(plan).toMatchObject({ recordCount: 1, totalMinor: 40_000, fuelReadingCount: 1 });
    expect(plan.costTypes.map(({ name, isSelected }) => [name, isSelected])).toEqual([
      [null, true],
      ['Car insurance', false],
      ['State inspection', false],
    ]);
    expect(plan.vehicles[0]?.vehicle).toMatchObject({
      purchaseDate: '2026-01-05',
      purchaseOdometer: 50_000,
    });
  });

  it('reads a sheet with a fuel quantity and no work as readings', async () => {
    const plan = await planContent('Date,Mileage,Liters,Price\n2026-01-20,50400,38.2,61.10');

    expect(plan).toMatchObject({ recordCount: 0, fuelReadingCount: 1 });
  });

  it.each([
    ['Date,Mileage,Description,Gallons,Total,MPG', 0],
    ['Date,Mileage,Description,Gallons,Total,Shop', 1],
  ])('takes a described quantity for fuel only in a fuel log: %s', async (header, recordCount) => {
    expect(await planContent(`${header}\n2026-01-20,50400,Corner,2,30.00,31`)).toMatchObject({
      recordCount,
    });
  });

  it('reads a sheet of dates and odometers as readings', async () => {
    const plan = await planContent('Date,Odometer,Notes\n2026-01-20,50400,');

    expect(plan).toMatchObject({ recordCount: 0, readingCount: 1, fuelReadingCount: 0 });
  });

  it('offers category codes unselected, with quotes escaped by a backslash', async () => {
    const content =
      'Date;Odometer;Cost type;Total price;Note\n14.03.2026;100,00;10;9000,00;"17\\" rims; black"';

    expect((await planContent(content)).recordCount).toBe(0);
    expect(
      listPlannedRecords(await planContent(content, { selectedCostTypes: { 'other:10': true } })),
    ).toMatchObject([{ notes: '10\n17" rims; black' }]);
  });
});

describe('costs', () => {
  it('sums parts and labor when the total is blank, and keeps a differing total', async () => {
    const plan = await planContent(
      'Date,Work,Parts cost,Labor,Total\n2026-01-15,Belt,30,20,\n2026-01-16,Belt,30,20,54.13',
    );

    expect(listPlannedRecords(plan)).toMatchObject([
      {
        parts: [{ name: 'Belt', costMinor: 3000 }],
        laborMinor: 2000,
        totalMinor: 5000,
        isTotalOverridden: false,
      },
      { totalMinor: 5413, isTotalOverridden: true },
    ]);
  });

  it("follows the user's mapping instead of the proposal", async () => {
    const plan = await planContent('Date,Work,Cost,With tax\n2026-01-15,Belt,30,36', {
      mapping: { date: 0, total: 3 },
    });

    expect(plan.totalMinor).toBe(3600);
  });
});

it('skips each defective row with its reason', async () => {
  const plan = await planContent(
    [
      'Date,Odometer,Work,Cost',
      '2026-01-15,1000,Valid,10.00',
      ',1000,No date,10.00',
      '2026-02-30,1000,No such day,10.00',
      '2027-01-12,1000,Tomorrow,10.00',
      '2026-01-15,about 5,Odometer,10.00',
      '2026-01-15,10000000,Odometer,10.00',
      '2026-01-15,1000,Formula error,#REF!',
      '2026-01-15,1000,Refund,(10.00)',
      '2026-01-15,1000,Unquoted thousands,1,250.00',
      '2026-01-15,1000,"Joined" cell,"10.00"',
      '2026-01-15,1000,Too much,10000000000.00',
      `2026-01-15,1000,${'x'.repeat(2001)},10.00`,
    ].join('\n'),
  );

  expect(plan.recordCount).toBe(1);
  expect(listSkipReasons(plan)).toEqual([
    [3, 'dateMissing'],
    [4, 'dateInvalid'],
    [5, 'dateInFuture'],
    [6, 'odometerInvalid'],
    [7, 'odometerOutOfRange'],
    [8, 'amountInvalid'],
    [9, 'refund'],
    [10, 'misplacedCells'],
    [11, 'misplacedCells'],
    [12, 'totalOutOfRange'],
    [13, 'notesTooLong'],
  ]);
});

it('treats spellings of one name as one vehicle', async () => {
  const plan = await planContent(
    'Vehicle,Date,Work\nVan 2,2026-01-15,A\nvan  2.,2026-01-16,B\n,2026-01-17,C',
  );

  expect(plan.vehicles).toMatchObject([{ sourceName: 'Van 2', records: { length: 3 } }]);
});
