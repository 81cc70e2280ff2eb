import { getLocales } from 'expo-localization';

import type { Region } from './region';

const FALLBACK_CURRENCY = 'USD';
const REGIONS_WITH_MILES = ['AS', 'GB', 'GG', 'GU', 'IM', 'JE', 'LR', 'MP', 'PR', 'US', 'VI'];

export function getDeviceRegion(): Region {
  const [{ languageTag, languageCode, regionCode, currencyCode }] = getLocales();
  return {
    languageTag,
    languageCode,
    regionCode,
    currency: currencyCode ?? FALLBACK_CURRENCY,
    distanceUnit: REGIONS_WITH_MILES.includes(regionCode ?? '') ? 'mi' : 'km',
  };
}
