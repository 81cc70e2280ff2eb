/** Keyed by `ApiErrorCode`, except for `server` and `unexpected`. */
export const apiErrors = {
  unreachable: 'The server could not be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again in a moment.',
  server: 'The server has a problem right now. Try again in a few minutes.',
  unexpected: 'That did not work. Try again, and update the app if it keeps happening.',
  validation_failed: 'The server did not accept this. Check what you entered.',
  invalid_credentials: 'That password is not right for this e-mail address.',
  invalid_code: 'That code is not right. Use the one in the newest e-mail.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many tries with this code. Ask for a new one.',
  confirmation_required: 'This needs a new code. You can set your password in Settings.',
  password_too_short: 'That password is too short.',
  password_too_common: 'That password is too easy to guess. Choose another.',
  too_many_code_requests:
    'You have asked for too many codes. Use the newest one, or try again in an hour.',
  too_many_code_failures: 'Too many wrong codes. Try again in an hour, or use your password.',
  too_many_password_failures: 'Too many wrong passwords. Use a code, or try again in an hour.',
  mail_unavailable: 'Codes cannot be sent right now. Try again in a few minutes.',
} as const;
