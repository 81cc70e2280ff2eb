export const history = {
  title: 'History',
  search: 'Search notes, parts, vendors',
  allCategories: 'All categories',
  recordCount_one: '{{value}} record',
  recordCount_other: '{{value}} records',
  spend: 'Spend',
  distance: 'Distance',
  previousOwnerExcluded: 'What a previous owner paid is not counted.',
  empty: {
    title: 'No records yet',
    message: 'Log a service or repair, or start with the receipts in your glovebox.',
  },
  noResults: {
    title: 'No matching records',
    message: 'Try another word, category or period.',
    action: 'Show all records',
  },
} as const;
