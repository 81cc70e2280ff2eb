import { expect, type Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import {
  AMBIGUOUS_SHEET_CSV,
  FUELIO_CSV,
  generateSheet,
  LUBELOGGER_CSV,
  SHEET_CSV,
} from '../../dev/testing/importFixtures';
import { pressButton } from '../support/controls';
import { pickImportFile } from '../support/importFile';
import { defineScene } from '../support/scene';

const path = '/import';

async function previewFuelioFile(page: Page): Promise<void> {
  await pickImportFile(page, 'vehicle-1-sync.csv', FUELIO_CSV);
  await expect(page.getByText('Spend to import')).toBeVisible();
}

async function importFuelioFile(page: Page): Promise<void> {
  await previewFuelioFile(page);
  await pressButton(page, 'Import 3 records');
  await expect(page.getByText('Import complete')).toBeVisible();
}

async function previewAmbiguousSheet(page: Page): Promise<void> {
  await pickImportFile(
    page,
    'Fleet maintenance log 2026 (copy from the office).csv',
    AMBIGUOUS_SHEET_CSV,
  );
  await pressButton(page, 'Continue');
  await expect(page.getByText('Needs your answer')).toBeVisible();
}

defineScene('import-start', { path });

defineScene('import-refused', {
  path,
  async prepare({ page }) {
    await pickImportFile(page, 'log.xlsx', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }));
    await expect(page.getByText('This file cannot be imported')).toBeVisible();
  },
});

defineScene('import-zip-tables', {
  path,
  async prepare({ page }) {
    const table = strToU8(FUELIO_CSV);
    await pickImportFile(
      page,
      'backup.zip',
      zipSync({ 'vehicle-1-sync.csv': table, 'vehicle-2-sync.csv': table }),
    );
    await expect(page.getByText('vehicle-2-sync.csv')).toBeVisible();
  },
});

defineScene('import-columns', {
  path,
  async prepare({ page }) {
    await pickImportFile(page, 'service log.csv', SHEET_CSV);
    await expect(page.getByText('Match columns')).toBeVisible();
  },
});

defineScene('import-column-choice', {
  path,
  async prepare({ page }) {
    await pickImportFile(page, 'service log.csv', SHEET_CSV);
    await pressButton(page, /^Total cost/);
  },
});

defineScene('import-preview', { path, prepare: ({ page }) => previewFuelioFile(page) });

defineScene('import-preview-foreign-currency', {
  path,
  dataset: 'sample',
  async prepare({ page }) {
    await pickImportFile(page, 'service-records.csv', LUBELOGGER_CSV);
    await expect(page.getByText('Spend to import')).toBeVisible();
  },
});

defineScene('import-questions', {
  path,
  dataset: 'sample',
  prepare: ({ page }) => previewAmbiguousSheet(page),
});

defineScene('import-new-vehicle', {
  path,
  async prepare({ page }) {
    await previewFuelioFile(page);
    await pressButton(page, /^Purchase odometer/);
  },
});

defineScene('import-skipped-rows', {
  path,
  async prepare({ page }) {
    await previewFuelioFile(page);
    await pressButton(page, /^Cost type not selected/);
  },
});

defineScene('import-progress', {
  path,
  async prepare({ page }) {
    await pickImportFile(page, 'fleet.csv', generateSheet(100));
    await pressButton(page, 'Continue');
    await expect(page.getByRole('button', { name: 'Import 100 records' })).toBeEnabled();
    // A read that never ends keeps the import's transaction waiting.
    await page.evaluate(
      () => void devControls.getAccount().database.read(() => new Promise(() => {})),
    );
    await pressButton(page, 'Import 100 records');
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
});

defineScene('import-result', { path, prepare: ({ page }) => importFuelioFile(page) });

defineScene('import-undo', {
  path,
  async prepare({ page }) {
    await importFuelioFile(page);
    await pressButton(page, 'Undo import');
  },
});

defineScene('import-nothing-new', {
  path,
  async prepare({ page }) {
    await importFuelioFile(page);
    await pickImportFile(page, 'vehicle-1-sync.csv', FUELIO_CSV);
    await expect(page.getByText('Nothing to import')).toBeVisible();
  },
});

defineScene('import-recent', {
  path,
  async prepare({ app, page }) {
    await importFuelioFile(page);
    await app.open(path);
    await expect(page.getByText('Recent imports')).toBeVisible();
  },
});
