import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createSampleGarage, SAMPLE_VEHICLE_IDS } from '../../dev/datasets/sampleGarage';
import {
  ARCHIVE_MANIFEST,
  ARCHIVE_PHOTO,
  ARCHIVE_RECORD,
  buildArchive,
} from '../../dev/testing/archiveFixtures';
import { pickImportFile } from '../support/importFile';
import { defineScene } from '../support/scene';

const REPORT_PATH = `/vehicles/${SAMPLE_VEHICLE_IDS.civic}/report`;

async function pickArchive(page: Page, overrides = {}): Promise<void> {
  await pickImportFile(page, 'Odoledger-2026-12-24.zip', buildArchive(overrides));
}

async function importArchive(page: Page): Promise<void> {
  await pickArchive(page);
  await page.getByRole('button', { name: 'Import archive' }).click();
  await expect(page.getByText('Import complete')).toBeVisible();
}

/** Exports an archive whose photo never loads or is missing. */
function defineArchiveScene(name: string, isPending: boolean, expectedText: RegExp): void {
  defineScene(name, {
    path: '/import',
    async prepare({ app, page }) {
      await importArchive(page);
      await page.evaluate((shouldHang) => {
        devControls.getAccount().photos.readBytes = () =>
          new Promise((resolve) => shouldHang || resolve(null));
      }, isPending);
      await app.navigate('/export');
      await page.getByRole('button', { name: 'Export archive' }).click();
      await expect(page.getByText(expectedText).first()).toBeVisible();
    },
  });
}

defineScene('export', { path: '/export', dataset: 'sample' });

defineScene('export-empty', { path: '/export' });

defineArchiveScene('export-progress', true, /Preparing your file/);

defineArchiveScene('export-missing-photo', false, /could not be loaded/);

defineScene('export-failed', {
  path: '/export',
  dataset: 'sample',
  async prepare({ page }) {
    await page.evaluate(() => {
      Object.assign(devControls.runtime.services.fileSharing, { isStorageFull: true });
    });
    await page.getByRole('button', { name: 'Export archive' }).click();
    await expect(page.getByText(/could not be created/)).toBeVisible();
  },
});

defineScene('report', { path: REPORT_PATH, dataset: 'sample' });

defineScene('report-without-costs', {
  path: REPORT_PATH,
  dataset: 'sample',
  prepare: ({ page }) => page.getByRole('switch', { name: /^Costs/ }).click(),
});

const garage = createSampleGarage('2027-01-11');
defineScene('report-over-limit', {
  path: REPORT_PATH,
  dataset: {
    ...garage,
    records: garage.records.slice(0, 1).flatMap((record) =>
      range(2001).map(() => ({
        ...record,
        id: crypto.randomUUID(),
        vehicleId: SAMPLE_VEHICLE_IDS.civic,
      })),
    ),
  },
});

defineScene('archive-preview', {
  path: '/import',
  async prepare({ page }) {
    await pickArchive(page);
    await expect(page.getByText('Spend to import')).toBeVisible();
  },
});

defineScene('archive-nothing-new', {
  path: '/import',
  async prepare({ page }) {
    await importArchive(page);
    await pickArchive(page, {
      'data/serviceRecord-1.json': [{ ...ARCHIVE_RECORD, notes: 'An earlier version' }],
      'missingPhotos.json': [ARCHIVE_PHOTO.id],
    });
    await expect(page.getByText('Nothing to import')).toBeVisible();
  },
});

defineScene('archive-newer-version', {
  path: '/import',
  async prepare({ page }) {
    await pickArchive(page, { 'odoledger.json': { ...ARCHIVE_MANIFEST, version: 2 } });
    await expect(page.getByText('This file cannot be imported')).toBeVisible();
  },
});
