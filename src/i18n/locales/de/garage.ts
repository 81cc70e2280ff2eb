import type { Translation } from '../translation';

export const garage: Translation<'garage'> = {
  title: 'Garage',
  settings: 'Einstellungen',
  allRecords: 'Einträge aller Fahrzeuge',
  addVehicle: 'Fahrzeug hinzufügen',
  chooseVehicle: 'Welches Fahrzeug?',
  soldSection: 'Verkauft',
  empty: {
    title: 'Deine Garage ist leer',
    message: 'Füge ein Auto hinzu und sieh, was es pro Meile kostet und was als Nächstes ansteht.',
    messageInKilometers:
      'Füge ein Auto hinzu und sieh, was es pro Kilometer kostet und was als Nächstes ansteht.',
    action: 'Erstes Fahrzeug hinzufügen',
    import: 'Aus anderer App importieren',
  },
  shortcuts: {
    due: 'Fällig',
    dueCount: '{{count}} fällig',
    odometers: 'Tachos',
    statistics: 'Statistik',
    compare: 'Vergleich',
  },
  search: 'Name, Modell oder Kennzeichen',
  vehicleCount_one: '{{count}} Fahrzeug',
  vehicleCount_other: '{{count}} Fahrzeuge',
  noResults: {
    title: 'Kein Fahrzeug passt',
    message: 'Versuch es mit einem Teil von Name, Marke, Modell oder Kennzeichen.',
  },
  sort: {
    title: 'Sortieren nach',
    name: 'Name',
    health: 'Schlechtester Zustand',
    costPerDistance: 'Höchste laufende Kosten',
    spend: 'Höchste Ausgaben',
    odometer: 'Höchste Laufleistung',
  },
};
