const duration = {
  days_one: '{{value}} day',
  days_other: '{{value}} days',
  months_one: '{{value}} month',
  months_other: '{{value}} months',
  years_one: '{{value}} year',
  years_other: '{{value}} years',
} as const;

export const health = {
  items: {
    oil: 'Oil',
    brakes: 'Brakes',
    tires: 'Tires',
    battery: 'Battery',
    suspension: 'Suspension',
    air_filter: 'Air filter',
    coolant: 'Coolant',
    spark_plugs: 'Spark plugs',
  },
  status: { ok: 'OK', due_soon: 'Due soon', overdue: 'Overdue', unknown: 'Unknown' },
  source: { general: 'General guidance', manufacturer: 'Manufacturer schedule' },
  duration,
  dativeDuration: duration,
  remaining: { left: '{{amount}} left', over: '{{amount}} over' },
  dueNow: { distance: 'Due now', calendar: 'Due today' },
  overdueBy: 'Overdue by {{amount}}',
  named: {
    overdue: '{{name}} overdue by {{amount}}',
    dueIn: '{{name}} due in {{amount}}',
    dueNow: { distance: '{{name}} due now', calendar: '{{name}} due today' },
    unknown: '{{name}} unknown',
  },
  missingInput: {
    service: 'Add the last service to track it',
    service_odometer: 'Add the odometer to its last service',
    interval: 'No interval set',
  },
  interval: { both: '{{distance}} or {{time}}', none: 'No interval' },
  score: {
    notEnoughData: 'Not enough data',
    knownCount: '{{knownCount}} of {{applicableCount}} known',
    description: 'Health score {{score}} of 100',
  },
  attention: {
    title: 'Needs attention',
    logIt: 'Log it',
    logItFor: 'Log it: {{name}}',
    nothingDue: 'Nothing due',
    notSetUp: 'Health not set up yet',
    andMore: '{{status}} · {{count}} more due',
    setUp_one: 'Set up {{count}} item',
    setUp_other: 'Set up {{count}} items',
    setUpHint_one: 'Say roughly when it was last done',
    setUpHint_other: 'Say roughly when each was last done',
  },
  staleOdometer: {
    title_one: 'Time for a new odometer reading',
    title_other: 'Time for new odometer readings',
    message_one:
      '{{vehicleName}} was last read over a month ago. At your usual pace, a service is probably due by now: {{itemName}}.',
    message_other:
      '{{count}} vehicles were last read over a month ago. At their usual pace, a service is probably due on each by now.',
    action_one: 'Update odometer',
    action_other: 'Update odometers',
  },
} as const;
