import { pick, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAccount, useUser } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HOME_REGION_LENGTH,
  MAX_PHONE_NUMBER_LENGTH,
} from '@/domain/accountLimits';
import { updateProfile, type Profile } from '@/services/api/accountApi';

import { useApiForm, type ApiForm } from './useApiForm';

export function useProfileForm(onSaved: () => void): ApiForm<Profile> {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { session } = useRuntime();
  const user = useUser();
  const [initialProfile] = useState(() => pick(user, ['displayName', 'phoneNumber', 'homeRegion']));
  const createTextSchema = (limit: number): z.ZodString =>
    z.string().trim().max(limit, t('validation.tooLong', { limit }));

  return useApiForm<Profile>({
    schema: z.object({
      displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
      phoneNumber: createTextSchema(MAX_PHONE_NUMBER_LENGTH),
      homeRegion: createTextSchema(MAX_HOME_REGION_LENGTH),
    }),
    defaultValues: initialProfile,
    async onSubmit(profile) {
      // An untouched field is not sent, so that it cannot undo another phone's edit.
      const changes = pickBy(profile, (value, name) => value !== initialProfile[name]);
      await session.updateUser(await updateProfile(api, changes));
      onSaved();
    },
  });
}
