import type { Translation } from '../translation';

export const period: Translation<'period'> = {
  label: 'Zeitraum',
  last12Months: '12 Monate',
  allTime: 'Gesamt',
  custom: 'Eigener',
  chooseYear: 'Kalenderjahr',
  chooseDates: 'Eigener Zeitraum',
  startDate: 'Von',
  endDate: 'Bis',
  apply: 'Übernehmen',
  range: '{{startDate}} – {{endDate}}',
  since: 'Seit {{date}}',
  until: 'Bis {{date}}',
};
