import type { Translation } from '../translation';

export const vehicle: Translation<'vehicle'> = {
  costPer: { mi: 'Kosten pro Meile', km: 'Kosten pro km' },
  ratePerUnit: '{{rate}}/{{unit}}',
  totalSpend: 'Ausgaben',
  soldOn: 'Verkauft am {{date}}',
  powertrain: { petrol: 'Benzin', diesel: 'Diesel', hybrid: 'Hybrid', electric: 'Elektro' },
  all: 'Alle Fahrzeuge',
  unit: { mi: 'Meilen', km: 'Kilometer' },
  overview: {
    title: 'Fahrzeug',
    switchVehicle: 'Fahrzeug wechseln',
    sincePurchase: 'Wartung und Reparaturen seit dem Kauf',
    sinceLoggingBegan: '{{rate}} seit dem ersten Eintrag',
    update: 'Ändern',
    history: 'Verlauf',
    health: 'Zustand',
    statistics: 'Statistik',
    analytics: 'Analyse',
    recentRecords: 'Letzte Einträge',
    noRecords: 'Noch keine Einträge',
    noRecordsMessage: 'Trag deine letzte Rechnung ein. Ältere zählen auch.',
  },
  menu: {
    edit: 'Fahrzeug bearbeiten',
    parts: 'Teileverlauf',
    markSold: 'Als verkauft markieren',
    markOwned: 'Zurück in meine Garage',
  },
  sold: {
    title: '{{name}} als verkauft markieren?',
    message:
      'Verlauf und Summen bleiben. Das Fahrzeug verlässt deine Hauptliste und erinnert dich an nichts mehr.',
    notice: 'Verlauf und Summen bleiben erhalten, Erinnerungen gibt es keine mehr.',
  },
  form: {
    newTitle: 'Neues Fahrzeug',
    editTitle: 'Fahrzeug bearbeiten',
    name: 'Name',
    namePlaceholder: 'Wie du es nennst',
    make: 'Marke',
    model: 'Modell',
    year: 'Baujahr',
    plate: 'Kennzeichen',
    powertrain: 'Antrieb',
    hybridFuel: 'Kraftstoff des Hybrids',
    hybridFuelRequired: 'Wähle Benzin oder Diesel',
    yearRange: 'Gib ein Jahr von {{minimum}} bis {{maximum}} ein',
    unit: 'Einheit',
    currentOdometer: 'Aktueller Kilometerstand',
    purchaseSection: 'Beim Kauf',
    purchaseDate: 'Kaufdatum',
    purchaseOdometer: 'Stand beim Kauf',
    purchaseHint:
      'Die laufenden Kosten zählen ab dem Stand beim Kauf. Lass ihn leer, um ab heute zu zählen.',
    purchaseAboveCurrent: 'Das ist mehr als der aktuelle Kilometerstand',
    higherEntry: {
      record: 'Dein Eintrag vom {{date}} nennt {{value}}. Korrigiere zuerst diesen Eintrag.',
      reading:
        'Dein Stand vom {{date}} nennt {{value}}. Korrigiere ihn zuerst unter „Stand aktualisieren“.',
    },
    unitChange: {
      convert: 'Entfernungen umrechnen',
      relabel: 'Die Zahlen stimmten, die Einheit war falsch',
      example: 'Aus {{before}} werden {{after}}',
    },
    save: 'Fahrzeug speichern',
  },
  delete: {
    action: 'Fahrzeug löschen',
    title: '{{name}} löschen?',
    message:
      'Einträge, Fotos und Wartungspunkte werden mitgelöscht. Wenn du es verkauft hast, markiere es als verkauft und behalte den Verlauf.',
  },
};
