export const period = {
  label: 'Period',
  last12Months: '12 months',
  allTime: 'All time',
  custom: 'Custom',
  chooseYear: 'Calendar year',
  chooseDates: 'Custom period',
  startDate: 'From',
  endDate: 'To',
  apply: 'Apply',
  range: '{{startDate}} – {{endDate}}',
  since: 'Since {{date}}',
  until: 'Until {{date}}',
} as const;
