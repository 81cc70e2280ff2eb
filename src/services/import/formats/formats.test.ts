import { describe, expect, it } from 'vitest';

import {
  listPlannedRecords,
  listSkipReasons,
  planContent,
} from '../../../../dev/testing/importFiles';
import {
  ACAR_CSV,
  DRIVVO_CSV,
  DRIVVO_WEB_CSV,
  FUELIO_CSV,
  FUELLY_APP_CSV,
  FUELLY_FUEL_CSV,
  FUELLY_SERVICES_CSV,
  GERMAN_SHEET_CSV,
  LUBELOGGER_CSV,
  ROAD_TRIP_CSV,
  SHEET_CSV,
} from '../../../../dev/testing/importFixtures';

const FILES = [
  ['fuelio', FUELIO_CSV, 3, 56_949, '2025-06-02', '2026-08-12', 3],
  ['drivvo', DRIVVO_CSV, 2, 27_934, '2025-10-01', '2026-03-09', 1],
  ['drivvo', DRIVVO_WEB_CSV, 1, 21_050, '2026-09-18', '2026-09-18', 0],
  ['fuellyWeb', FUELLY_SERVICES_CSV, 3, 69_840, '2025-12-01', '2026-04-25', 0],
  ['fuellyWeb', FUELLY_FUEL_CSV, 0, 0, null, null, 1],
  ['fuellyApp', FUELLY_APP_CSV, 1, 114_035, '2026-05-15', '2026-05-15', 1],
  ['acar', ACAR_CSV, 1, 102_000, '2026-04-03', '2026-04-03', 1],
  ['lubeLogger', LUBELOGGER_CSV, 2, 125_850, '2026-01-31', '2026-06-15', 0],
  ['roadTrip', ROAD_TRIP_CSV, 2, 54_450, '2026-03-21', '2026-03-28', 1],
  ['spreadsheet', SHEET_CSV, 4, 57_315, '2025-03-14', '2026-11-18', 0],
  ['spreadsheet', GERMAN_SHEET_CSV, 2, 139_040, '2024-03-14', '2025-07-02', 0],
] as const;

const RESAVINGS: [string, (content: string) => string][] = [
  ['as exported', (content) => content],
  ['with CRLF', (content) => content.replaceAll('\n', '\r\n')],
  ['with CR', (content) => content.replaceAll('\n', '\r')],
  ['in capitals', (content) => content.toUpperCase()],
  ['below a title', (content) => `My car,,\n\n${content}`],
  ['with empty rows', (content) => `\n${content}\n,,,\n\n`],
];

describe.each(RESAVINGS)('a file %s', (_, resave) => {
  it.each(FILES)(
    'is read as %s (%#)',
    async (format, content, recordCount, totalMinor, firstDate, lastDate, readingCount) => {
      expect(await planContent(resave(content))).toMatchObject({
        format,
        recordCount,
        totalMinor,
        firstDate,
        lastDate,
        readingCount,
        ambiguities: [],
      });
    },
  );
});

describe('Fuelio', () => {
  it('takes the vehicle and its unit from the file', async () => {
    const { vehicles } = await planContent(FUELIO_CSV);

    expect(vehicles[0]?.vehicle).toMatchObject({
      name: 'Family Estate',
      make: 'Skoda',
      model: 'Octavia',
      year: 2017,
      plate: 'XX-123',
      unit: 'km',
      purchaseOdometer: 81_000,
    });
  });

  it('keeps a note with an empty line', async () => {
    const [record] = listPlannedRecords(await planContent(FUELIO_CSV));

    expect(record?.notes).toBe('Oil and air filter\n5W-30\n\nlong life');
  });

  it('skips unselected categories, reminders and income', async () => {
    expect(listSkipReasons(await planContent(FUELIO_CSV))).toEqual([
      [20, 'typeNotSelected'],
      [21, 'typeNotSelected'],
      [22, 'notACost'],
      [23, 'notACost'],
    ]);
  });

  it('imports a selected category as other costs', async () => {
    const plan = await planContent(FUELIO_CSV, { selectedCostTypes: { 'other:insurance': true } });

    expect(listPlannedRecords(plan).at(-1)).toMatchObject({
      category: 'other',
      odometer: null,
      totalMinor: 61_000,
    });
  });

  it('reads an early log without section markers', async () => {
    const plan = await planContent('Data,Odo (mi),Fuel (us gallons)\n2015-04-02,30120.0,11.2');

    expect(plan).toMatchObject({
      format: 'fuelio',
      readingCount: 1,
      vehicles: [{ sourceUnit: 'mi' }],
    });
  });
});

describe('Drivvo', () => {
  it('joins the rows of a visit to one record with parts and labor', async () => {
    const [record] = listPlannedRecords(await planContent(DRIVVO_CSV));

    expect(record).toMatchObject({
      parts: [
        { name: 'Oil Change', costMinor: 5834, quantity: 1 },
        { name: 'Air Filter', costMinor: 2100, quantity: 1 },
      ],
      laborMinor: 8000,
      totalMinor: 15_934,
      isTotalOverridden: false,
      itemKeys: ['oil', 'air_filter'],
      vendor: 'Hill Motors',
      notes: 'Oil Change, Air Filter\nAsk about the belt',
    });
  });

  it('reads the translated web export with its escapes', async () => {
    const plan = await planContent(DRIVVO_WEB_CSV);

    expect(plan.vehicles).toMatchObject([
      {
        vehicle: { name: 'Carro Červeni', make: 'Fiat', unit: 'km' },
        records: [{ notes: 'Troca de óleo, filtro\nSintético', itemKeys: ['oil'] }],
      },
    ]);
    expect(plan.skippedRows).toMatchObject([{ reason: 'notACost', text: 'Percurso' }]);
  });

  it('offers a section in an unknown language unselected', async () => {
    const plan = await planContent(DRIVVO_CSV.replace('##Service', '##Huolto'));

    expect(plan.recordCount).toBe(0);
    expect(plan.costTypes[0]).toMatchObject({ name: 'Huolto', rowCount: 4, isSelected: false });
  });

  it('does not claim a sheet below a comment line', async () => {
    const plan = await planContent('# My log\nMileage (km),Date,Work,Cost\n100,2026-01-02,Oil,5');

    expect(plan).toMatchObject({ format: 'spreadsheet', totalMinor: 500 });
  });
});

describe('Fuelly', () => {
  it('takes the purchase from the bought row and never counts its price', async () => {
    const plan = await planContent(FUELLY_SERVICES_CSV);

    expect(plan.vehicles.map(({ vehicle }) => vehicle)).toMatchObject([
      { name: 'Commuter', purchaseDate: '2025-08-20', purchaseOdometer: 38_000 },
      { name: 'Weekend', purchaseDate: null, purchaseOdometer: 12_000 },
    ]);
    expect(plan.costTypes.map(({ name }) => name)).toEqual([null, 'Parking']);
  });

  it('turns slugs into words and links them', async () => {
    expect(listPlannedRecords(await planContent(FUELLY_SERVICES_CSV))).toMatchObject([
      { notes: 'Engine oil, Oil filter\nSynthetic', itemKeys: ['oil'] },
      { notes: 'Tire rotation', itemKeys: [], totalMinor: 0 },
      { notes: 'Tires', itemKeys: ['tires'] },
    ]);
  });

  it('skips a fuel-up whose odometer is zero', async () => {
    expect(listSkipReasons(await planContent(FUELLY_FUEL_CSV))).toEqual([[3, 'odometerMissing']]);
  });
});

describe('aCar', () => {
  it('finds the notes in a row that is shorter than its header', async () => {
    expect(listPlannedRecords(await planContent(ACAR_CSV))).toMatchObject([
      {
        notes: 'Brakes, Rear, Engine Oil\nSqueal gone',
        itemKeys: ['oil', 'brakes'],
        odometer: 50_100,
      },
    ]);
  });

  it('gives a reason for the purchase, the refund, the toll and the trip', async () => {
    const reasons = listSkipReasons(await planContent(ACAR_CSV)).map(([, reason]) => reason);

    expect(reasons).toEqual(['purchase', 'refund', 'typeNotSelected', 'notACost']);
  });

  it('reads the separate tables of earlier versions', async () => {
    const header = '"Vehicle","Date","Odometer Reading","Distance Unit",TYPES,"Total Cost","Notes"';
    const plan = await planContent(
      [
        'Service Records',
        header.replace('TYPES', 'Services'),
        'Van,04/23/2017,"93,600",mi,Battery,$99.00,',
        'Expense Records',
        header.replace('TYPES', 'Expenses'),
        'Van,04/24/2017,"93,610",mi,Parking,$4.00,',
      ].join('\n'),
    );

    expect(plan).toMatchObject({ format: 'acar', recordCount: 1, totalMinor: 9900 });
  });
});

describe('LubeLogger', () => {
  it.each([
    ['fuel', 'Date,Odometer,FuelConsumed,Cost,Notes\n1/31/2026,500,9.1,30.10,'],
    ['odometer', 'Date,InitialOdometer,Odometer,Notes,Tags\n1/31/2026,100,500,,'],
  ])('reads a %s file as readings', async (_, content) => {
    const plan = await planContent(content);

    expect(plan).toMatchObject({ format: 'lubeLogger', recordCount: 0 });
    expect(plan.vehicles[0]?.readings).toMatchObject([{ date: '2026-01-31', odometer: 500 }]);
  });

  it.each([
    ['Date,Description,Cost,Notes,Tags\n1/31/2026,Plates,$90.00,,', 'typeNotSelected'],
    ['Date,PartSupplier,PartQuantity,Description,Cost\n1/31/2026,Shop,2,Filter,9', 'notACost'],
  ])('imports no taxes or supplies by default (%#)', async (content, reason) => {
    expect(listSkipReasons(await planContent(content))).toEqual([[2, reason]]);
  });

  it('applies the chosen category', async () => {
    const records = listPlannedRecords(await planContent(LUBELOGGER_CSV, { category: 'repair' }));

    expect(records.map(({ category }) => category)).toEqual(['repair', 'repair']);
  });

  it('does not claim a sheet that also has a vehicle column', async () => {
    const plan = await planContent(
      'Vehicle,Date,Description,Cost,Notes,Odometer\nVan,2026-01-31,Oil,9,,100',
    );

    expect(plan).toMatchObject({ format: 'spreadsheet', vehicles: [{ sourceName: 'Van' }] });
  });
});

describe('Road Trip', () => {
  it('reads the vehicle, the purchase and the subtype', async () => {
    const plan = await planContent(ROAD_TRIP_CSV);

    expect(plan.vehicles[0]?.vehicle).toMatchObject({ name: 'Wagon', purchaseOdometer: 35_000 });
    expect(listPlannedRecords(plan).map(({ category }) => category)).toEqual([
      'maintenance',
      'repair',
    ]);
  });

  it('asks about a row in a foreign currency', async () => {
    const plan = await planContent(
      ROAD_TRIP_CSV.replace('Repair,,,,,0,,1', 'Repair,,,,,0,CAD,1.3'),
    );

    expect(plan.ambiguities).toMatchObject([
      { kind: 'currency', options: [{ currency: 'USD' }, { currency: 'CAD' }] },
    ]);
  });

  it('reads the German export, in which a job may be named like a section', async () => {
    const plan = await planContent(
      [
        'ROAD TRIP CSV ";,"',
        'Wartung',
        'Beschreibung;Datum;Tachostand (km);Kosten;Notiz;Ort;Typ',
        'Wartung;2026-3-21;42000;1164,5;;Werkstatt Süd;Service',
      ].join('\n'),
    );

    expect(plan).toMatchObject({
      format: 'roadTrip',
      totalMinor: 116_450,
      vehicles: [{ sourceUnit: 'km' }],
    });
  });
});
