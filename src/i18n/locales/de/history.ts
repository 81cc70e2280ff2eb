import type { Translation } from '../translation';

export const history: Translation<'history'> = {
  title: 'Verlauf',
  search: 'Notizen, Teile, Werkstatt suchen',
  allCategories: 'Alle Kategorien',
  recordCount_one: '{{value}} Eintrag',
  recordCount_other: '{{value}} Einträge',
  spend: 'Ausgaben',
  distance: 'Strecke',
  previousOwnerExcluded: 'Was ein Vorbesitzer bezahlt hat, zählt nicht mit.',
  empty: {
    title: 'Noch keine Einträge',
    message: 'Trag eine Wartung oder Reparatur ein, oder fang mit den Belegen im Handschuhfach an.',
  },
  noResults: {
    title: 'Keine passenden Einträge',
    message:
      'Versuch es mit einem anderen Wort, einer anderen Kategorie oder einem anderen Zeitraum.',
    action: 'Alle Einträge anzeigen',
  },
};
