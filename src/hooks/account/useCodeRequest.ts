import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createPublicClient } from '@/services/api/apiClient';
import { requestCode } from '@/services/api/signInApi';

import { useServices } from '../useServices';

/** Mails a code, in the app's language, to the address that is passed to `mutate`. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const { apiConfig } = useServices();
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: (email: string) => requestCode(createPublicClient(apiConfig), { email, language }),
  });
}
