import { healthItems, odometerReadings, photos, preferences, vehicles } from './schema';
import { defineTableAggregate } from './syncedRows';

export { recordAggregate } from './records/recordAggregate';

export const vehicleAggregate = defineTableAggregate('vehicle', vehicles);
export const healthItemAggregate = defineTableAggregate('healthItem', healthItems);
export const readingAggregate = defineTableAggregate('odometerReading', odometerReadings);
export const photoAggregate = defineTableAggregate('photo', photos);
export const preferencesAggregate = defineTableAggregate('preferences', preferences);
