import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createPublicClient } from '@/services/api/apiClient';
import type { SignInResult } from '@/services/api/apiTypes';
import { resetPassword } from '@/services/api/signInApi';

import { createCredentialSchemas } from '../account/credentialSchemas';
import { useApiForm, type ApiForm } from '../account/useApiForm';
import { useServices } from '../useServices';

export function usePasswordResetForm(
  result: SignInResult,
  onSaved: (result: SignInResult) => void,
): ApiForm<{ newPassword: string }> {
  const { t } = useTranslation();
  const { apiConfig } = useServices();
  return useApiForm({
    schema: z.object({ newPassword: createCredentialSchemas(t).newPassword }),
    defaultValues: { newPassword: '' },
    async onSubmit({ newPassword }) {
      await resetPassword(createPublicClient(apiConfig), result, newPassword);
      onSaved({ ...result, user: { ...result.user, hasPassword: true } });
    },
  });
}
