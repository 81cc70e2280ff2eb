import type { Translation } from '../translation';

export const signIn: Translation<'signIn'> = {
  headline: {
    mi: 'Wissen, was\n<accent>jede Meile</accent>\ndich kostet',
    km: 'Wissen, was\n<accent>jeder Kilometer</accent>\ndich kostet',
  },
  introduction: 'Trag jeden Service ein, sieh, was fällig ist, und behalte die Belege.',
  expired: {
    title: 'Melde dich erneut an',
    message: 'Dieses Handy wurde abgemeldet. All deine Einträge sind noch darauf.',
  },
  email: 'E-Mail',
  emailPlaceholder: 'du@example.com',
  invalidEmail: 'Gib eine Adresse wie du@example.com ein',
  newUserHint: 'Neu hier? Dein erster Code erstellt dein Konto.',
  sendCode: 'Code per E-Mail senden',
  usePassword: 'Passwort verwenden',
  useCode: 'Stattdessen Code verwenden',
  submit: 'Anmelden',
  privacy: {
    title: 'Keine Werbung. Kein Datenverkauf.',
    message:
      'Dein Serviceheft liegt auf diesem Handy. Fahrzeuge, Einträge und Fotos werden in deinem Konto gesichert.',
  },
  agreement: 'Wenn du fortfährst, akzeptierst du die Bedingungen.',
  password: {
    label: 'Passwort',
    required: 'Gib dein Passwort ein',
    show: 'Passwort anzeigen',
    hide: 'Passwort verbergen',
    forgot: 'Passwort vergessen',
    newLabel: 'Neues Passwort',
    newHint: 'Mindestens {{minimum}} Zeichen. Deine anderen Handys werden abgemeldet.',
    tooShort: 'Verwende mindestens {{minimum}} Zeichen',
  },
  code: {
    title: 'Sieh in dein Postfach',
    sentTo: 'Wir haben einen sechsstelligen Code an {{email}} gesendet. Er gilt zehn Minuten.',
    label: 'Code',
    incomplete: 'Gib alle sechs Ziffern ein',
    resend: 'Neuen Code senden',
    resendIn: 'In {{seconds}} s kannst du einen neuen Code anfordern',
    resent: 'Ein neuer Code ist unterwegs',
  },
  reset: {
    title: 'Wähle ein neues Passwort',
    message:
      'Dein Code stimmt. Leg jetzt ein neues Passwort fest, oder später in den Einstellungen.',
    submit: 'Speichern und anmelden',
    skip: 'Jetzt nicht',
  },
  previousData: {
    title: 'Serviceheft auf diesem Handy behalten?',
    message:
      'Auf diesem Handy liegt das Serviceheft eines früheren Kontos mit deiner Adresse. Dieses Konto gibt es auf dem Server nicht mehr, es kann also die einzige Kopie sein.',
    keep: 'Behalten und sichern',
    erase: 'Löschen und neu beginnen',
    eraseTitle: 'Früheres Serviceheft löschen?',
    eraseMessage: 'Seine Fahrzeuge, Einträge und Fotos werden endgültig von diesem Handy entfernt.',
    eraseConfirm: 'Endgültig löschen',
  },
};
