import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import type { Database } from '@/db/database';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import { attachPhotos } from '@/db/photos/photoWrites';
import { saveRecords } from '@/db/records/recordWrites';
import { createFormatter } from '@/i18n/formatter';
import { createI18n } from '@/i18n/i18n';

import { buildRecord, seedRecord, seedVehicle, TEST_DATE } from '../../../../dev/testing/builders';
import { buildReportOptions } from '../../../../dev/testing/reportOptions';
import { openTestDatabase } from '../../../../dev/testing/testDatabase';
import { buildFileBaseName, ExportLimitError } from '../exportTask';
import { buildReport } from './buildReport';
import { getPageLayout } from './pageLayout';

function seedPhotos(database: Database, recordId: string, count: number) {
  const photos = range(count).map((position) => ({ id: randomUUID(), recordId, position }));
  return database.write((transaction) => attachPhotos(transaction, photos));
}

async function setUpVehicle() {
  const database = await openTestDatabase();
  const { id } = await seedVehicle(database, { purchaseDate: '2025-01-10' });
  const record = await seedRecord(database, id, {
    date: '2026-06-01',
    odometer: 56_000,
    itemKeys: ['oil'],
    parts: [{ name: 'Engine oil', costMinor: 849, quantity: 4 }],
    laborMinor: 2500,
    totalMinor: 6000,
    vendor: 'Corner Garage',
  });
  await seedRecord(database, id, {
    date: '2025-03-01',
    notes: 'Private remark',
    totalMinor: 54_000,
  });
  await seedRecord(database, id, {
    date: '2024-03-01',
    totalMinor: 77_700,
    isPaidByPreviousOwner: true,
  });
  await seedPhotos(database, record.id, 2);
  return { database, id, recordId: record.id };
}

function getText(html: string): string {
  return html.replace(/<style>.*<\/style>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
}

async function buildText(choices = {}, options = {}): Promise<string> {
  const { database, id } = await setUpVehicle();
  const { html } = await buildReport(database, { ...buildReportOptions(id, choices), ...options });
  return getText(html);
}

describe('the content', () => {
  it('starts with the vehicle and its figures', async () => {
    const text = await buildText();

    expect(text).toContain('2018 Honda Civic · Petrol · Bought on Jan 10, 2025');
    expect(text).toContain('Odometer 56,000 km');
    expect(text).toContain('100 of 100 1 of 8 known');
    expect(text).toContain('Total spend $600.00 $0.10/km since purchase');
  });

  it('labels general intervals as guidance', async () => {
    expect(await buildText()).toContain(
      'Oil ✓ OK Jun 1, 2026 56,000 km Jun 1, 2027 66,000 km 10,000 km or 1 year General guidance',
    );
  });

  it('itemizes a record so that its lines add up to its total', async () => {
    expect(await buildText()).toContain(
      'Corner Garage · Receipts 1, 2 4 × Engine oil $33.96 Labor $25.00 Tax, discounts, other $1.04 $60.00 Total 2026 $60.00',
    );
  });

  it("keeps a previous owner's cost out of the totals", async () => {
    expect(await buildText()).toContain('Previous owner ($777.00) Total 2024 $0.00');
  });

  it('covers the period only', async () => {
    const text = await buildText({ period: { kind: 'year', year: 2025 } });

    expect(text).toContain('Total spend $540.00 2025');
    expect(text).not.toMatch(/Corner Garage|Receipt/);
  });

  it('says so when the period has no records', async () => {
    expect(await buildText({ period: { kind: 'year', year: 2020 } })).toContain(
      'No records in this period',
    );
  });

  it('holds no amount without costs', async () => {
    const text = await buildText({ includesCosts: false });

    expect(text).toContain('4 × Engine oil');
    expect(text).not.toMatch(/\$|\d\.\d\d|Total/);
  });

  it('holds no notes without notes, not even as a title', async () => {
    expect(await buildText()).toContain('Private remark');
    expect(await buildText({ includesNotes: false })).not.toContain('Private remark');
  });

  it('follows the language and the locale', async () => {
    const context = {
      t: createI18n('de').t,
      formatter: createFormatter({ locale: 'de-DE', currency: 'EUR' }),
      language: 'de',
      layout: getPageLayout('DE'),
      currentDate: TEST_DATE,
    };

    expect(await buildText({}, { context })).toMatch(
      /Servicebericht.*56\.000 km.*Summe 2025 540,00 €/,
    );
  });

  it("keeps users' text as text in every field", async () => {
    const text = `"><b id='x'>&amp;`;
    const database = await openTestDatabase();
    const { id } = await seedVehicle(database, {
      name: text,
      make: text,
      model: text,
      plate: text,
    });
    const itemId = randomUUID();
    await database.write((transaction) =>
      saveHealthItems(transaction, [
        {
          id: itemId,
          key: itemId,
          vehicleId: id,
          name: text,
          intervalDistance: null,
          intervalDays: 30,
          source: 'general',
          initialDueDate: null,
        },
      ]),
    );
    const record = await seedRecord(database, id, {
      itemKeys: [itemId],
      parts: [{ name: text, costMinor: 1, quantity: 1 }],
      vendor: text,
      notes: `${text}.`,
    });
    await seedPhotos(database, record.id, 1);

    const { html } = await buildReport(database, buildReportOptions(id));

    expect(html).not.toContain('<b ');
    expect(html.split('&quot;&gt;&lt;b id=&#39;x&#39;&gt;&amp;amp;')).toHaveLength(12);
  });
});

describe('receipts', () => {
  it.each([
    [true, 2],
    [false, 0],
  ])('with includesReceipts %s, the report has %i images', async (includesReceipts, imageCount) => {
    const { database, id } = await setUpVehicle();

    const { html } = await buildReport(database, buildReportOptions(id, { includesReceipts }));

    expect(html.split('<img src="data:image/jpeg')).toHaveLength(imageCount + 1);
  });

  it('are counted and marked when they cannot be loaded', async () => {
    const { database, id } = await setUpVehicle();
    const loadImage = () => Promise.reject(new Error('Network Error'));

    const report = await buildReport(database, { ...buildReportOptions(id), loadImage });

    expect(report.missingPhotoCount).toBe(2);
    expect(getText(report.html)).toContain(
      'Receipt 2 · Jun 1, 2026 · Oil This photo was not available',
    );
  });
});

describe('the limits', () => {
  it('refuse 2,001 records', async () => {
    const { database, id } = await setUpVehicle();
    const records = range(1998).map(() => buildRecord(id));
    await database.write((transaction) => saveRecords(transaction, records));

    await expect(buildReport(database, buildReportOptions(id))).rejects.toThrow(ExportLimitError);
  });

  it('refuse 101 receipts, unless receipts are left out', async () => {
    const { database, id, recordId } = await setUpVehicle();
    await seedPhotos(database, recordId, 99);

    await expect(buildReport(database, buildReportOptions(id))).rejects.toThrow(ExportLimitError);
    await expect(
      buildReport(database, buildReportOptions(id, { includesReceipts: false })),
    ).resolves.toMatchObject({ missingPhotoCount: 0 });
  });
});

it.each([
  ['US', 612],
  ['DE', 595],
  [null, 595],
])('region %s gets paper that is %i points wide', (regionCode, width) => {
  expect(getPageLayout(regionCode).width).toBe(width);
});

it('a file name keeps letters and digits only', () => {
  expect(buildFileBaseName(['Service report', '../Käfer #2: 50% 🚗'], TEST_DATE)).toBe(
    'Service-report-Käfer-2-50-2027-01-11',
  );
});
