import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUser } from '@/contexts/AccountContext';
import type { Confirmation } from '@/services/api/accountApi';
import { ApiError } from '@/services/api/apiError';

import { createCredentialSchemas } from './credentialSchemas';
import { useApiForm, type ApiForm } from './useApiForm';
import { useCodeRequest } from './useCodeRequest';

type ConfirmedValues = Record<'currentPassword' | 'code' | 'newPassword', string>;

export interface ConfirmedForm extends ApiForm<ConfirmedValues> {
  /** `none` is an account without a password, to which no code has been sent yet. */
  method: 'password' | 'code' | 'none';
  sendCode: () => void;
  isSendingCode: boolean;
}

interface ConfirmedFormOptions {
  hasNewPassword: boolean;
  onSubmit: (confirmation: Confirmation, newPassword: string) => Promise<void>;
}

/** A form for a change that the server allows only with the current password or a fresh code. */
export function useConfirmedForm({
  hasNewPassword,
  onSubmit,
}: ConfirmedFormOptions): ConfirmedForm {
  const { t } = useTranslation();
  const { email, hasPassword } = useUser();
  const codeRequest = useCodeRequest();
  const [method, setMethod] = useState<ConfirmedForm['method']>(hasPassword ? 'password' : 'none');
  const schemas = createCredentialSchemas(t);

  async function switchToCode(): Promise<void> {
    await codeRequest.mutateAsync(email);
    setMethod('code');
  }

  const apiForm = useApiForm({
    schema: z.object({
      currentPassword: method === 'password' ? schemas.password : z.string(),
      code: method === 'code' ? schemas.code : z.string(),
      newPassword: hasNewPassword ? schemas.newPassword : z.string(),
    }),
    defaultValues: { currentPassword: '', code: '', newPassword: '' },
    async onSubmit({ currentPassword, code, newPassword }) {
      const confirmations = { password: { currentPassword }, code: { code }, none: {} };
      try {
        await onSubmit(confirmations[method], newPassword);
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'confirmation_required')) throw error;
        await switchToCode();
      }
    },
  });

  return {
    ...apiForm,
    method,
    sendCode() {
      apiForm.form.clearErrors();
      switchToCode().catch(apiForm.showError);
    },
    isSendingCode: codeRequest.isPending,
  };
}
