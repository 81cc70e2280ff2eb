import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DISTANCE_UNITS, HYBRID_FUELS, INTERVAL_SOURCES, POWERTRAINS } from '../../domain/model';
import { IS_LIVE_ROW, syncColumns } from './syncColumns';

export const vehicles = sqliteTable('vehicles', {
  ...syncColumns,
  name: text('name').notNull(),
  make: text('make').notNull(),
  model: text('model').notNull(),
  year: integer('year'),
  plate: text('plate'),
  powertrain: text('powertrain', { enum: POWERTRAINS }).notNull(),
  hybridFuel: text('hybrid_fuel', { enum: HYBRID_FUELS }),
  purchaseDate: text('purchase_date'),
  purchaseOdometerMeters: integer('purchase_odometer_meters').notNull(),
  unit: text('unit', { enum: DISTANCE_UNITS }).notNull(),
  soldDate: text('sold_date'),
  replacementMonthlyCostMinor: integer('replacement_monthly_cost_minor'),
});

export const healthItems = sqliteTable(
  'health_items',
  {
    ...syncColumns,
    vehicleId: text('vehicle_id').notNull(),
    key: text('key').notNull(),
    name: text('name'),
    intervalDistanceMeters: integer('interval_distance_meters'),
    intervalDays: integer('interval_days'),
    source: text('source', { enum: INTERVAL_SOURCES }).notNull(),
    initialDueDate: text('initial_due_date'),
  },
  (table) => [index('health_items_by_vehicle').on(table.vehicleId).where(IS_LIVE_ROW)],
);

export const odometerReadings = sqliteTable(
  'odometer_readings',
  {
    ...syncColumns,
    vehicleId: text('vehicle_id').notNull(),
    date: text('date').notNull(),
    valueMeters: integer('value_meters').notNull(),
  },
  (table) => [
    index('odometer_readings_by_date')
      .on(table.vehicleId, table.date, table.valueMeters)
      .where(IS_LIVE_ROW),
    index('odometer_readings_by_value')
      .on(table.vehicleId, table.valueMeters, table.date)
      .where(IS_LIVE_ROW),
  ],
);
