import { strToU8 } from 'fflate';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/AccountContext';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { readHistoryTotals } from '@/db/records/historyQueries';
import type { Vehicle } from '@/domain/model';
import { type Period, resolvePeriod } from '@/domain/period';
import { exportArchive } from '@/services/export/archive/exportArchive';
import { exportCsv } from '@/services/export/exportCsv';
import { buildFileBaseName } from '@/services/export/exportTask';
import { buildReport } from '@/services/export/report/buildReport';
import { getPageLayout } from '@/services/export/report/pageLayout';
import { RECEIPT_PIXELS_PER_SIDE, type ReportChoices } from '@/services/export/report/reportModel';

import { useCurrency } from '../useCurrency';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';
import { type ExportTask, useExportTask } from './useExportTask';

// In the first two hooks, an undefined `vehicle` selects all vehicles.

export function useCsvExport(vehicle: Vehicle | undefined, period: Period): ExportTask {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { fileSharing } = useServices();
  const { hasDecimalComma } = useFormatter();
  const currency = useCurrency();
  const currentDate = useCurrentDate();
  const vehicleId = vehicle?.id;

  return useExportTask([vehicleId, period], async ({ signal, onProgress }) => {
    const range = resolvePeriod(period, currentDate);
    const { recordCount } = await database.read((executor) =>
      readHistoryTotals(executor, { ...range, vehicleId }),
    );
    const baseName = buildFileBaseName([t('common.appName'), vehicle?.name ?? ''], currentDate);
    const file = fileSharing.createFile(baseName, 'csv');
    let writtenRecordCount = 0;
    await exportCsv(database, {
      vehicleId,
      range,
      currency,
      signal,
      decimalMark: hasDecimalComma ? ',' : '.',
      appendText: (text) => file.append(strToU8(text)),
      onRecordsWritten(count) {
        writtenRecordCount += count;
        onProgress?.(writtenRecordCount / Math.max(recordCount, writtenRecordCount, 1));
      },
    });
    return { file, missingPhotoCount: 0 };
  });
}

export function useArchiveExport(vehicle: Vehicle | undefined): ExportTask {
  const { t } = useTranslation();
  const { database, photos } = useAccount();
  const { fileSharing, clock } = useServices();
  const currency = useCurrency();
  const currentDate = useCurrentDate();

  return useExportTask([vehicle?.id], async (options) => {
    const baseName = buildFileBaseName([t('common.appName'), vehicle?.name ?? ''], currentDate);
    const file = fileSharing.createFile(baseName, 'zip');
    const { missingPhotoCount } = await exportArchive(database, {
      ...options,
      vehicleId: vehicle?.id,
      currency,
      exportedAt: clock.getNow().toISOString(),
      readPhoto: photos.readBytes,
      appendBytes: file.append,
    });
    return { file, missingPhotoCount };
  });
}

export function useReportExport(vehicle: Vehicle, choices: ReportChoices): ExportTask {
  const { t, i18n } = useTranslation();
  const { database, photos } = useAccount();
  const { fileSharing, region } = useServices();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();

  return useExportTask([vehicle.id, choices], async (options) => {
    const layout = getPageLayout(region.regionCode);
    const { html, missingPhotoCount } = await buildReport(database, {
      ...options,
      vehicleId: vehicle.id,
      choices,
      context: { t, formatter, layout, currentDate, language: i18n.language },
      async loadImage(photoId) {
        const jpeg = await photos.readBytes(photoId);
        return jpeg && fileSharing.encodePrintImage(jpeg, RECEIPT_PIXELS_PER_SIDE);
      },
    });
    const baseName = buildFileBaseName([t('export.report.title'), vehicle.name], currentDate);
    return { file: await fileSharing.printPdf(baseName, html, layout), missingPhotoCount };
  });
}
