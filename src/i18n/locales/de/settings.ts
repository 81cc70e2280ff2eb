import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  title: 'Einstellungen',
  account: 'Konto',
  preferences: 'Allgemein',
  followPhone: 'System',
  currency: {
    title: 'Währung',
    search: 'Name oder Code',
    noResults: 'Keine Währung gefunden',
    noResultsHint: 'Versuch es mit dem Code aus drei Buchstaben, etwa EUR.',
    confirmTitle: 'Zu {{currency}} wechseln?',
    confirmMessage:
      'Es wird nichts umgerechnet. Aus {{before}} wird {{after}}, in jedem Eintrag und auf all deinen Handys.',
    confirm: 'Währung wechseln',
  },
  unit: {
    title: 'Längeneinheit',
    hint: 'Für neue Fahrzeuge und für Zahlen über mehrere Fahrzeuge. Jedes Fahrzeug behält seine eigene Einheit.',
  },
  theme: { title: 'Darstellung', light: 'Hell', dark: 'Dunkel' },
  language: { title: 'Sprache', en: 'English', de: 'Deutsch' },
};
