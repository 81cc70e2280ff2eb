import type { Translation } from '../translation';

export const statistics: Translation<'statistics'> = {
  title: 'Statistik',
  chooseVehicle: 'Fahrzeug wählen',
  spendBy: { month: 'Ausgaben nach Monat', year: 'Ausgaben nach Jahr' },
  distance: 'Strecke',
  noDistance:
    'Die Strecke eines Zeitraums braucht Kilometerstände von zwei Tagen oder ein Kaufdatum.',
  records: 'Einträge',
  noRecords: 'Keine Einträge',
  repairs: 'Reparaturen und Teile',
  otherSpend: 'Alles andere',
  opensHistory: 'Öffnet diese Einträge im Verlauf',
  byCategory: 'Nach Kategorie',
  byVehicle: 'Nach Fahrzeug',
  exportPeriod: 'Zeitraum als CSV exportieren',
  empty: {
    title: 'Noch keine Ausgaben',
    message: 'Trage eine Wartung oder Reparatur ein, dann siehst du hier, wohin das Geld geht.',
  },
  emptyPeriod: {
    title: 'Nichts in diesem Zeitraum',
    message: 'Deine Einträge liegen in anderen Zeiträumen.',
    action: 'Gesamte Zeit anzeigen',
  },
};
