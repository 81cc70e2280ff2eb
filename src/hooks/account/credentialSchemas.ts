import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  CODE_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@/domain/accountLimits';

import type { FieldSchema } from '../form/fieldSchemas';

type CredentialName = 'email' | 'code' | 'password' | 'newPassword';

/** Passwords are never trimmed. The server decides whether an unusual address is valid. */
export function createCredentialSchemas(t: TFunction): Record<CredentialName, FieldSchema<string>> {
  const invalidEmail = t('signIn.invalidEmail');
  const password = z
    .string()
    .max(MAX_PASSWORD_LENGTH, t('validation.tooLong', { limit: MAX_PASSWORD_LENGTH }));
  return {
    email: z
      .string()
      .trim()
      .max(MAX_EMAIL_LENGTH, invalidEmail)
      .pipe(z.string().regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, invalidEmail)),
    code: z.string().length(CODE_LENGTH, t('signIn.code.incomplete')),
    password: password.min(1, t('signIn.password.required')),
    newPassword: password.min(
      MIN_PASSWORD_LENGTH,
      t('signIn.password.tooShort', { minimum: MIN_PASSWORD_LENGTH }),
    ),
  };
}
