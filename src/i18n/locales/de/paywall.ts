import type { Translation } from '../translation';

export const paywall: Translation<'paywall'> = {
  title: 'Odoledger PRO',
  badge: 'PRO',
  subscription: 'Abo',
  headline: { start: 'Finde heraus, ob sich ', accent: 'Reparieren noch lohnt' },
  freeFeatures:
    'Serviceheft, Erinnerungen, Sicherung und Export bleiben kostenlos. Endet PRO, behältst du alle Daten.',
  benefits: {
    repairWorth: { title: 'Behalten oder ersetzen', description: 'Ein Urteil mit Rechenweg' },
    trends: { title: 'Kostentrends', description: 'Deine Ausgaben über die Jahre' },
    recurring: { title: 'Wiederkehrende Probleme', description: 'Was immer wieder anfällt' },
    expected: { title: 'Das nächste Jahr', description: 'Was ansteht, zu deinen Preisen' },
    compare: { title: 'Fahrzeuge vergleichen', description: 'Zwei Autos oder die ganze Flotte' },
  },
  loadingOffer: 'Preis wird geladen',
  purchase: { month: 'PRO für {{price}} im Monat', year: 'PRO für {{price}} im Jahr' },
  renewal: {
    month: 'Verlängert sich monatlich für {{price}}, bis du in deinem App-Store kündigst.',
    year: 'Verlängert sich jährlich für {{price}}, bis du in deinem App-Store kündigst.',
  },
  restore: 'Kauf wiederherstellen',
  restoring: 'Dein Kauf wird gesucht …',
  terms: 'Nutzungsbedingungen',
  privacy: 'Datenschutz',
  contactSupport: 'Support kontaktieren',
  whereToFind: 'Öffne ein Fahrzeug und tippe auf „Analyse“.',
  success: { purchased: 'PRO ist aktiv. Danke!', restored: 'Dein PRO-Kauf ist wiederhergestellt.' },
  problem: {
    cancelled: 'Der Kauf wurde abgebrochen. Es wurde nichts abgebucht.',
    refused: 'Der Kauf wurde abgelehnt. Prüfe deine Zahlungsmethode und versuche es erneut.',
    unavailable:
      'PRO lässt sich in dieser App-Version nicht kaufen. Der Support kann es für dich freischalten.',
    unreachable:
      'Die Abrechnung ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    slow: 'Das dauert länger als sonst. Du kannst die App so lange weiter nutzen.',
    nothingToRestore: 'Für dieses Konto wurde kein aktiver PRO-Kauf gefunden.',
    unsaved:
      'PRO konnte auf diesem Handy nicht gespeichert werden. Gib Speicher frei und stelle den Kauf dann wieder her.',
  },
  status: {
    inactive: 'Analyse und Vergleich freischalten',
    active: 'Aktiv',
    activeUntil: 'Aktiv bis {{date}}',
    unconfirmed: 'Aktiv. Geh online, um die Verlängerung zu bestätigen.',
  },
};
