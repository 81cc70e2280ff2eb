import type { TFunction } from 'i18next';
import { mapValues } from 'es-toolkit';

import type { ReviewContext } from '@/db/review/review';
import type { RowByType, TypedRow } from '@/db/sync/rowTypes';
import { convertFromMeters } from '@/domain/distance';
import type { CalendarDate, DistanceUnit } from '@/domain/model';

import type { Formatter } from './formatter';
import { getItemName } from './healthPhrases';
import { sync } from './locales/en/sync';
import { formatRecordTitle, listCoveredItems } from './recordPhrases';

type FieldName = keyof typeof sync.field;

/** The text of each field that a user can edit. Null or empty means that it is not set. */
type FieldTexts = Partial<Record<FieldName, string | null>>;

export interface FieldDifference {
  label: string;
  currentText: string;
  replacedText: string;
}

export interface ReviewPhrases {
  /** Names a row as the rest of the app does, and says where it belongs. */
  describeRow(typedRow: TypedRow): { title: string; subtitle: string };
  listDifferences(current: TypedRow, replaced: TypedRow): FieldDifference[];
  /** Translates the server's field paths, leaving out those that a user cannot edit. */
  listFieldLabels(fieldPaths: string[]): string[];
}

export function createReviewPhrases(
  t: TFunction,
  formatter: Formatter,
  { vehiclesById, recordsById, customItemNames }: ReviewContext,
): ReviewPhrases {
  const formatDate = (date: CalendarDate | null) => date && formatter.formatDate(date);
  const formatFlag = (value: boolean) => t(value ? 'sync.value.yes' : 'sync.value.no');
  const formatMoney = (amountMinor: number | null) =>
    amountMinor === null ? null : formatter.formatMoney(amountMinor);
  const formatMeters = (meters: number | null, unit: DistanceUnit = 'km') =>
    meters === null ? null : formatter.formatDistance(convertFromMeters(meters, unit), unit);

  function formatVehicleFields(row: RowByType['vehicle']): FieldTexts {
    return {
      name: row.name,
      make: row.make,
      model: row.model,
      year: row.year?.toString(),
      plate: row.plate,
      powertrain: t(`vehicle.powertrain.${row.powertrain}`),
      hybridFuel: row.hybridFuel && t(`vehicle.powertrain.${row.hybridFuel}`),
      unit: t(`vehicle.unit.${row.unit}`),
      purchaseDate: formatDate(row.purchaseDate),
      purchaseOdometerMeters: formatMeters(row.purchaseOdometerMeters, row.unit),
      soldDate: formatDate(row.soldDate),
      replacementMonthlyCostMinor: formatMoney(row.replacementMonthlyCostMinor),
    };
  }

  function formatRecordFields(row: RowByType['serviceRecord']): FieldTexts {
    const vehicle = vehiclesById[row.vehicleId];
    const items = listCoveredItems(t, { record: row, customItemNames });
    return {
      vehicleId: vehicle?.name,
      date: formatDate(row.date),
      odometerMeters: formatMeters(row.odometerMeters, vehicle?.unit),
      category: t(`record.category.${row.category}`),
      itemKeys: items.map((item) => item.name).join(', '),
      parts: row.parts
        .map((part) => `${part.name}, ${part.quantity} × ${formatMoney(part.costMinor)}`)
        .join('\n'),
      laborMinor: formatMoney(row.laborMinor),
      totalMinor: formatMoney(row.totalMinor),
      isTotalOverridden: formatFlag(row.isTotalOverridden),
      isPaidByPreviousOwner: formatFlag(row.isPaidByPreviousOwner),
      vendor: row.vendor,
      notes: row.notes,
    };
  }

  function formatItemFields(row: RowByType['healthItem']): FieldTexts {
    const { intervalDays: count } = row;
    return {
      name: row.name,
      intervalDistanceMeters: formatMeters(
        row.intervalDistanceMeters,
        vehiclesById[row.vehicleId]?.unit,
      ),
      intervalDays:
        count === null ? null : t('health.duration.days', formatter.getCountValues(count)),
      source: t(`health.source.${row.source}`),
      initialDueDate: formatDate(row.initialDueDate),
    };
  }

  function formatFields({ type, row }: TypedRow): FieldTexts {
    switch (type) {
      case 'vehicle':
        return formatVehicleFields(row);
      case 'serviceRecord':
        return formatRecordFields(row);
      case 'healthItem':
        return formatItemFields(row);
      case 'odometerReading':
        return {
          date: formatDate(row.date),
          valueMeters: formatMeters(row.valueMeters, vehiclesById[row.vehicleId]?.unit),
        };
      case 'preferences':
        return { currency: row.currency };
      default:
        return {};
    }
  }

  function describeRow({ type, row }: TypedRow): { title: string; subtitle: string } {
    const typeName = t(`sync.rowType.${type}`);
    const vehicleName = 'vehicleId' in row ? vehiclesById[row.vehicleId]?.name : undefined;
    switch (type) {
      case 'vehicle':
        return { title: row.name, subtitle: typeName };
      case 'serviceRecord':
        return {
          title: formatRecordTitle(t, { record: row, customItemNames }),
          subtitle: joinDetails(vehicleName, formatDate(row.date)),
        };
      case 'healthItem':
        return { title: getItemName(row, t), subtitle: joinDetails(vehicleName, typeName) };
      case 'odometerReading':
        return { title: typeName, subtitle: joinDetails(vehicleName, formatDate(row.date)) };
      case 'photo': {
        const record = recordsById[row.recordId];
        const parent = record && describeRow({ type: 'serviceRecord', row: record });
        return { title: typeName, subtitle: joinDetails(parent?.title, parent?.subtitle) };
      }
      default:
        return { title: typeName, subtitle: '' };
    }
  }

  return {
    describeRow,

    listDifferences(current, replaced) {
      const replacedTexts = formatFields(replaced);
      const differences = mapValues(formatFields(current), (text, fieldName) => ({
        label: t(`sync.field.${fieldName}`),
        currentText: text || t('sync.value.empty'),
        replacedText: replacedTexts[fieldName] || t('sync.value.empty'),
      }));
      return Object.values(differences).filter((field) => field.currentText !== field.replacedText);
    },

    listFieldLabels(fieldPaths) {
      const fieldNames = new Set(fieldPaths.map((path) => path.split('.')[0] ?? path));
      return [...fieldNames].filter(isFieldName).map((name) => t(`sync.field.${name}`));
    },
  };
}

function isFieldName(name: string): name is FieldName {
  return name in sync.field;
}

function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
