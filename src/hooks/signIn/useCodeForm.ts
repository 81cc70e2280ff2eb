import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createPublicClient } from '@/services/api/apiClient';
import type { SignInResult } from '@/services/api/apiTypes';
import { verifyCode } from '@/services/api/signInApi';

import { createCredentialSchemas } from '../account/credentialSchemas';
import { useApiForm, type ApiForm } from '../account/useApiForm';
import { useServices } from '../useServices';

export function useCodeForm(
  email: string,
  onVerified: (result: SignInResult) => void,
): ApiForm<{ code: string }> {
  const { t } = useTranslation();
  const { apiConfig, deviceName } = useServices();
  return useApiForm({
    schema: z.object({ code: createCredentialSchemas(t).code }),
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      onVerified(await verifyCode(createPublicClient(apiConfig), { email, code, deviceName }));
    },
  });
}
