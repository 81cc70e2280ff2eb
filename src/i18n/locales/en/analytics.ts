export const analytics = {
  title: 'Analytics',
  perUnit: { mi: 'a mile', km: 'a km' },
  repairWorth: {
    title: 'Is it worth repairing?',
    verdict: {
      keep: 'Worth keeping',
      watch: 'Watch',
      replace: 'Consider replacing',
      steady: 'Costs steady',
      rising: 'Costs rising',
      history: 'Not enough history',
      distance: 'Not enough distance',
    },
    zone: { keep: 'Keep', watch: 'Watch', replace: 'Replace', steady: 'Steady', rising: 'Rising' },
    sentence: {
      replacement:
        'Repairs cost <bold>{{monthlyRepairs}} a month</bold> this past year, <bold>{{percent}}</bold> of the {{payment}} replacement payment.',
      trend:
        'This past year cost <bold>{{recent}} {{perUnit}}</bold>, <bold>{{percent}}</bold> of the {{earlier}} before it.',
    },
    arithmetic: {
      replacement: '{{repairs}} of repairs and parts ÷ (12 × {{payment}})',
      trend: '{{recent}}, against {{earlier}}',
    },
    decisiveBill:
      'One bill decides this. Without the {{amount}} of {{date}}, it would be “{{verdict}}”.',
    missing: {
      history: 'After {{monthCount}} months of records, this shows whether your costs are rising.',
      distance:
        'With odometer values from this past year and from before it, this shows whether your costs are rising.',
    },
  },
  replacementCost: {
    prompt: 'Add a replacement’s monthly cost',
    promptReason: 'For a keep-or-replace verdict',
    row: 'Replacement cost',
    monthly: '{{amount}} a month',
    title: 'What would another car cost?',
    explanation:
      'Enter the loan or lease payment, plus any extra insurance. Twelve of these are weighed against your last 12 months of repairs and replaced parts.',
    label: 'Monthly cost',
    zero: 'Enter an amount above zero.',
  },
  cumulative: {
    title: 'Cumulative cost',
    through: 'Through {{date}}',
    empty: 'The curve starts with your first paid record.',
  },
  recurring: {
    title: 'Recurring issues',
    categoryWindow: 'Past year',
    repairs: 'Repeated repairs',
    repairWindow: 'Past 3 years',
    count: '{{total}} times',
    routineCount: 'Routine · {{total}} times',
    none: 'Nothing keeps coming back',
    rule: 'A category shows here from 3 records in 12 months.',
    openHistory: 'See all in History',
  },
  expected: {
    title: 'Next 12 months',
    total: 'Expected services',
    basis: 'Estimated from what each cost last time',
    unpriced_one: 'Estimated, without 1 service that has no price yet',
    unpriced_other: 'Estimated, without {{count}} services that have no price yet',
    none: 'No tracked item is expected to fall due.',
    dueNow: 'Due now',
    dueAround: 'Around {{month}}',
    timing_one: '{{timing}}',
    timing_other: '{{timing}} · {{count}} times',
    noPrice: 'No price yet',
    lastPrice_one: 'Was {{amount}} in {{month}}',
    lastPrice_other: 'Was 1/{{count}} of {{amount}} in {{month}}',
    unforecast_one: '1 item is left out. It needs a last service or more odometer readings.',
    unforecast_other:
      '{{count}} items are left out. They need a last service or more odometer readings.',
  },
  trends: {
    title: 'Trends',
    costPer: { mi: 'Cost per mile, rolling year', km: 'Cost per km, rolling year' },
    window: '{{spend}} ÷ {{distance}}\n{{startDate}} – {{endDate}}',
    empty: 'The trend starts after {{monthCount}} months of records with odometer values.',
  },
  compare: {
    title: 'Compare',
    open: 'Compare vehicles',
    spend: 'Spend',
    costPer: { mi: 'Per mile', km: 'Per km' },
    score: 'Score',
    best: 'Best',
    sold: 'Sold',
    tied: '{{name}} and {{total}} more',
    leader: {
      spend: 'Lowest spend',
      mi: 'Lowest cost per mile',
      km: 'Lowest cost per km',
      score: 'Best health',
    },
    sort: {
      inactive: 'Sort by {{label}}',
      ascending: '{{label}}, lowest first',
      descending: '{{label}}, highest first',
    },
    filter: {
      title: 'Vehicles to compare',
      all: 'All {{total}} vehicles',
      some: '{{selectedCount}} of {{total}} vehicles',
      tooFew: 'Choose at least two vehicles',
      reset: 'Compare all',
    },
    footnote: 'Spend and distance are for the chosen period. The health score is today’s.',
    empty: {
      title: 'It takes two to compare',
      message: 'Add another vehicle to see which one costs less to run. Sold ones count too.',
    },
  },
} as const;
