import type { Translation } from '../translation';

export const account: Translation<'account'> = {
  title: 'Konto',
  profile: {
    title: 'Name und Kontaktdaten',
    hint: 'Alles ist optional und wird in deinem Konto gespeichert. Die App liest nie deinen Standort.',
    displayName: 'Name',
    phoneNumber: 'Telefonnummer',
    homeRegion: 'Heimatregion',
    homeRegionHint: 'Eine Stadt, ein Bundesland oder ein Land',
    saved: 'Angaben gespeichert',
  },
  password: {
    set: 'Passwort festlegen',
    setHint: 'Du meldest dich mit Codes per E-Mail an',
    change: 'Passwort ändern',
    submit: 'Passwort speichern',
    saved: 'Passwort gespeichert',
  },
  confirmation: {
    currentPassword: 'Aktuelles Passwort',
    needsCode: 'Zur Bestätigung senden wir einen Code an {{email}}.',
  },
  sessions: {
    title: 'Angemeldete Handys',
    hint: 'Ein abgemeldetes Handy hat keinen Zugriff mehr auf deine Sicherung. Das Serviceheft darauf bleibt erhalten und liegt hinter der Anmeldung, sobald das Handy online geht.',
    unnamed: 'Unbenanntes Handy',
    current: 'Dieses Handy',
    lastUsed: 'Zuletzt aktiv: {{date}}',
    signOutLabel: '{{name}} abmelden',
    confirmTitle: '{{name}} abmelden?',
    confirmMessage:
      'Es sichert und empfängt keine Änderungen mehr, bis sich dort wieder jemand anmeldet.',
    signedOut: '{{name}} wurde abgemeldet',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Auf diesem Handy abmelden?',
    message:
      'Dein Serviceheft bleibt bis zur nächsten Anmeldung auf diesem Handy. Sicherung, Erinnerungen und Widget pausieren so lange.',
  },
  deletion: {
    title: 'Konto löschen',
    warningTitle: 'Das lässt sich nicht rückgängig machen',
    warning:
      'Dein Konto, deine Fahrzeuge, Einträge und Fotos werden vom Server und von diesem Handy entfernt. Ein PRO-Abo musst du in deinem App-Store kündigen.',
    export: 'Vorher exportieren',
    exportHint: 'Behalte kostenlos eine Kopie von allem',
    submit: 'Konto endgültig löschen',
    deleted: 'Dein Konto wurde gelöscht',
    eraseFailed:
      'Dein Konto wurde gelöscht, seine Daten sind aber noch auf diesem Handy. Entferne die App, um sie zu löschen.',
  },
};
