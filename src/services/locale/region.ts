import type { DistanceUnit } from '@/domain/model';

/** The phone's language and region settings. */
export interface Region {
  /** A BCP 47 tag, such as `en-US`. */
  languageTag: string;
  languageCode: string | null;
  regionCode: string | null;
  currency: string;
  distanceUnit: DistanceUnit;
}
