import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createPublicClient } from '@/services/api/apiClient';
import type { SignInResult } from '@/services/api/apiTypes';
import { verifyPassword } from '@/services/api/signInApi';

import { createCredentialSchemas } from '../account/credentialSchemas';
import { useApiForm, type ApiForm } from '../account/useApiForm';
import { useCodeRequest } from '../account/useCodeRequest';
import { useServices } from '../useServices';

type SignInMethod = 'code' | 'password';

interface SignInForm extends ApiForm<{ email: string; password: string }> {
  method: SignInMethod;
  switchMethod: () => void;
  /** Mails a code, after which the user is offered a new password. */
  startPasswordReset: () => void;
  isStartingReset: boolean;
}

export function useSignInForm(
  initialEmail: string,
  onVerified: (result: SignInResult) => void,
): SignInForm {
  const { t } = useTranslation();
  const { apiConfig, deviceName } = useServices();
  const codeRequest = useCodeRequest();
  const [method, setMethod] = useState<SignInMethod>('code');
  const schemas = createCredentialSchemas(t);

  async function sendCode(email: string, purpose: 'signIn' | 'reset'): Promise<void> {
    await codeRequest.mutateAsync(email);
    router.push({ pathname: '/sign-in/code', params: { email, purpose } });
  }

  const apiForm = useApiForm({
    schema: z.object({
      email: schemas.email,
      password: method === 'password' ? schemas.password : z.string(),
    }),
    defaultValues: { email: initialEmail, password: '' },
    async onSubmit({ email, password }) {
      if (method === 'code') return sendCode(email, 'signIn');
      const api = createPublicClient(apiConfig);
      onVerified(await verifyPassword(api, { email, password, deviceName }));
    },
  });
  const { form, showError } = apiForm;

  async function startPasswordReset(): Promise<void> {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) {
      await sendCode(schemas.email.parse(form.getValues('email')), 'reset');
    }
  }

  return {
    ...apiForm,
    method,
    switchMethod() {
      form.clearErrors();
      setMethod(method === 'code' ? 'password' : 'code');
    },
    startPasswordReset: () => void startPasswordReset().catch(showError),
    isStartingReset: method === 'password' && codeRequest.isPending,
  };
}
