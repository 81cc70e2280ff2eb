import type { Translation } from '../translation';

export const health: Translation<'health'> = {
  items: {
    oil: 'Öl',
    brakes: 'Bremsen',
    tires: 'Reifen',
    battery: 'Batterie',
    suspension: 'Fahrwerk',
    air_filter: 'Luftfilter',
    coolant: 'Kühlmittel',
    spark_plugs: 'Zündkerzen',
  },
  status: { ok: 'OK', due_soon: 'Bald fällig', overdue: 'Überfällig', unknown: 'Unbekannt' },
  source: { general: 'Allgemeine Richtwerte', manufacturer: 'Herstellerplan' },
  duration: {
    days_one: '{{value}} Tag',
    days_other: '{{value}} Tage',
    months_one: '{{value}} Monat',
    months_other: '{{value}} Monate',
    years_one: '{{value}} Jahr',
    years_other: '{{value}} Jahre',
  },
  dativeDuration: {
    days_one: '{{value}} Tag',
    days_other: '{{value}} Tagen',
    months_one: '{{value}} Monat',
    months_other: '{{value}} Monaten',
    years_one: '{{value}} Jahr',
    years_other: '{{value}} Jahren',
  },
  remaining: { left: 'noch {{amount}}', over: '{{amount}} drüber' },
  dueNow: { distance: 'Jetzt fällig', calendar: 'Heute fällig' },
  overdueBy: '{{amount}} überfällig',
  named: {
    overdue: '{{name}}: {{amount}} überfällig',
    dueIn: '{{name}}: fällig in {{amount}}',
    dueNow: { distance: '{{name}}: jetzt fällig', calendar: '{{name}}: heute fällig' },
    unknown: '{{name}}: unbekannt',
  },
  missingInput: {
    service: 'Trag den letzten Service ein',
    service_odometer: 'Beim letzten Service fehlt der Kilometerstand',
    interval: 'Kein Intervall festgelegt',
  },
  interval: { both: '{{distance}} oder {{time}}', none: 'Kein Intervall' },
  score: {
    notEnoughData: 'Zu wenig Daten',
    knownCount: '{{knownCount}} von {{applicableCount}} bekannt',
    description: 'Zustand {{score}} von 100',
  },
};
