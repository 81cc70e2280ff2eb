export const statistics = {
  title: 'Statistics',
  chooseVehicle: 'Choose a vehicle',
  spendBy: { month: 'Spend by month', year: 'Spend by year' },
  distance: 'Distance',
  noDistance: 'A period’s distance needs odometer values from two dates, or a purchase date.',
  records: 'Records',
  noRecords: 'No records',
  repairs: 'Repairs and parts',
  otherSpend: 'Everything else',
  opensHistory: 'Opens these records in History',
  byCategory: 'By category',
  byVehicle: 'By vehicle',
  exportPeriod: 'Export this period as CSV',
  empty: {
    title: 'No spend to show yet',
    message: 'Log a service or a repair to see where the money goes.',
  },
  emptyPeriod: {
    title: 'Nothing in this period',
    message: 'Your records are from other dates.',
    action: 'Show all time',
  },
} as const;
