import type { Translation } from '../translation';

export const apiErrors: Translation<'apiErrors'> = {
  unreachable: 'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuch es erneut.',
  timeout: 'Der Server hat zu lange gebraucht. Versuch es gleich noch einmal.',
  server: 'Der Server hat gerade ein Problem. Versuch es in ein paar Minuten erneut.',
  unexpected: 'Das hat nicht geklappt. Versuch es erneut und aktualisiere notfalls die App.',
  validation_failed: 'Der Server hat das nicht angenommen. Prüfe deine Eingabe.',
  invalid_credentials: 'Das Passwort passt nicht zu dieser E-Mail-Adresse.',
  invalid_code: 'Der Code stimmt nicht. Nimm den aus der neuesten E-Mail.',
  code_expired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
  code_attempts_exceeded: 'Zu viele Versuche mit diesem Code. Fordere einen neuen an.',
  confirmation_required:
    'Dafür ist ein neuer Code nötig. Du kannst dein Passwort in den Einstellungen festlegen.',
  password_too_short: 'Das Passwort ist zu kurz.',
  password_too_common: 'Das Passwort ist zu leicht zu erraten. Wähle ein anderes.',
  too_many_code_requests:
    'Du hast zu viele Codes angefordert. Nimm den neuesten oder versuch es in einer Stunde erneut.',
  too_many_code_failures:
    'Zu viele falsche Codes. Versuch es in einer Stunde erneut oder nutze dein Passwort.',
  too_many_password_failures:
    'Zu viele falsche Passwörter. Nutze einen Code oder versuch es in einer Stunde erneut.',
  mail_unavailable:
    'Gerade können keine Codes gesendet werden. Versuch es in ein paar Minuten erneut.',
};
