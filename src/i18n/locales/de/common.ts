import type { Translation } from '../translation';

export const common: Translation<'common'> = {
  appName: 'Odoledger',
  add: 'Hinzufügen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  continue: 'Weiter',
  delete: 'Löschen',
  dismiss: 'Ausblenden',
  done: 'Fertig',
  edit: 'Bearbeiten',
  moreActions: 'Weitere Aktionen',
  openSettings: 'Systemeinstellungen öffnen',
  optional: 'Optional',
  remove: 'Entfernen',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  showMore: 'Mehr anzeigen',
  showAll: 'Alle {{total}} anzeigen',
  showFewer: 'Weniger anzeigen',
  seeAll: 'Alle ansehen',
  undo: 'Rückgängig',
  clearSearch: 'Suche leeren',
  loading: 'Wird geladen',
  saveFailed:
    'Das Speichern hat nicht geklappt. Es wurde nichts geändert. Prüfe den freien Speicher und versuch es noch einmal.',
  loadError: {
    title: 'Das Laden hat nicht geklappt',
    message: 'Deine Daten wurden nicht verändert.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben wurden noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  notFound: {
    title: 'Hier ist nichts',
    message: 'Der Link ist veraltet, oder sein Ziel wurde gelöscht.',
    action: 'Zur Garage',
  },
  errorPage: {
    unexpected: {
      title: 'Etwas ist schiefgelaufen',
      message:
        'In dieser Ansicht ist ein Fehler aufgetreten. Alles Gespeicherte ist weiterhin auf diesem Handy.',
    },
    startFailed: {
      title: 'Odoledger konnte nicht starten',
      message:
        'Dein Serviceheft ließ sich nicht öffnen, gelöscht wurde nichts. Prüfe, ob auf deinem Handy Speicher frei ist, und versuch es noch einmal.',
    },
    newerDatabase: {
      title: 'Aktualisiere Odoledger',
      message:
        'Das Serviceheft auf diesem Handy stammt aus einer neueren Version der App. Installiere die aktuelle Version, um es zu öffnen. Es wurde nichts verändert.',
    },
    showDetails: 'Technische Details anzeigen',
  },
};
