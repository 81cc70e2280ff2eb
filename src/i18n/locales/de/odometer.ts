import type { Translation } from '../translation';

export const odometer: Translation<'odometer'> = {
  label: 'Kilometerstand',
  update: 'Stand aktualisieren',
  date: 'Datum',
  currentHint: 'Bisher {{value}}',
  belowPurchase:
    'Das liegt unter dem Stand beim Kauf ({{value}}). Ist der falsch, korrigiere ihn unter „Fahrzeug bearbeiten“.',
  save: 'Stand speichern',
  readings: 'Bisherige Stände',
  progress_one: '+{{distance}} an {{count}} Tag',
  progress_other: '+{{distance}} in {{count}} Tagen',
  editReading: 'Stand bearbeiten',
  deleteReading: 'Stand löschen',
  readingDeleted: 'Stand gelöscht',
  all: {
    title: 'Alle Kilometerstände',
    hint: 'Trag die heutigen Stände ein. Leere Felder ändern nichts.',
    save_zero: 'Stände speichern',
    save_one: '{{count}} Stand speichern',
    save_other: '{{count}} Stände speichern',
    saved_one: '{{count}} Kilometerstand aktualisiert',
    saved_other: '{{count}} Kilometerstände aktualisiert',
    warningTitle: 'Prüfe diese Stände',
    warningLine: '{{name}}: {{value}}, aber {{reference}} am {{date}}',
  },
};
