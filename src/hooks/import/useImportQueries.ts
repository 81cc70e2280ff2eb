import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/AccountContext';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { openArchive } from '@/services/export/archive/openArchive';
import { type ArchivePlan, planArchiveImport } from '@/services/export/archive/planArchiveImport';
import type { PickedFile } from '@/services/import/filePicker';
import type { ImportChoices, ImportContext, ImportPlan } from '@/services/import/plan/planTypes';
import { planImport } from '@/services/import/planImport';
import {
  type ImportSource,
  readImportFile,
  type ReadOptions,
} from '@/services/import/readImportFile';

import { useCurrency } from '../useCurrency';
import { useFormatter } from '../useFormatter';
import { useSetting } from '../useSetting';

/** A result can hold 200,000 rows, so it is neither compared with the last one nor kept unused. */
const LARGE_RESULT_OPTIONS = {
  gcTime: 0,
  staleTime: Infinity,
  structuralSharing: false,
} as const;

/** `file` must stay the same while the component is mounted. */
export function useImportSource(
  file: PickedFile,
  options: Omit<ReadOptions, 'signal'>,
): UseQueryResult<ImportSource> {
  return useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: ['importSource', useId(), options],
    queryFn: ({ signal }) => readImportFile(file, { ...options, signal }),
  });
}

function useImportContext(): ImportContext {
  const { t } = useTranslation();
  const [unit] = useSetting('distanceUnit');
  const [firstDatePart = 'day'] = useFormatter().datePattern.order;
  return {
    currentDate: useCurrentDate(),
    currency: useCurrency(),
    unit,
    dateOrder: `${firstDatePart}First`,
    defaultVehicleName: t('import.vehicles.defaultName'),
  };
}

/** Plans again when a choice or the log changes. `source` must stay the same while mounted. */
export function useImportPlan(
  source: ImportSource,
  choices: ImportChoices,
): UseQueryResult<ImportPlan> {
  const { database } = useAccount();
  const context = useImportContext();
  return useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: ['importPlan', useId(), choices, context],
    queryFn: ({ signal }) => planImport(source, { database, context, choices, signal }),
    meta: { topics: ['ledger'] },
    placeholderData: keepPreviousData,
  });
}

/** Plans again when the log changes. `file` must stay the same while the component is mounted. */
export function useArchivePlan(file: PickedFile): UseQueryResult<ArchivePlan> {
  const { database } = useAccount();
  return useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: ['archivePlan', useId()],
    queryFn: async ({ signal }) => planArchiveImport(await openArchive(file), database, signal),
    meta: { topics: ['ledger'] },
  });
}
