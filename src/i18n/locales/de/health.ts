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
  attention: {
    title: 'Steht an',
    logIt: 'Eintragen',
    logItFor: 'Eintragen: {{name}}',
    nothingDue: 'Nichts fällig',
    notSetUp: 'Zustand noch nicht eingerichtet',
    andMore: '{{status}} · noch {{count}} fällig',
    setUp_one: '{{count}} Punkt einrichten',
    setUp_other: '{{count}} Punkte einrichten',
    setUpHint_one: 'Sag ungefähr, wann er zuletzt dran war',
    setUpHint_other: 'Sag ungefähr, wann sie zuletzt dran waren',
  },
  staleOdometer: {
    title_one: 'Zeit für einen neuen Kilometerstand',
    title_other: 'Zeit für neue Kilometerstände',
    message_one:
      '{{vehicleName}} wurde vor über einem Monat abgelesen. Bei deiner üblichen Fahrleistung ist jetzt wohl ein Service fällig: {{itemName}}.',
    message_other:
      '{{count}} Fahrzeuge wurden vor über einem Monat abgelesen. Bei ihrer üblichen Fahrleistung ist jetzt wohl an jedem ein Service fällig.',
    action_one: 'Stand aktualisieren',
    action_other: 'Stände aktualisieren',
  },
};
