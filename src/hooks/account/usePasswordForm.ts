import { useAccount, useUser } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { changePassword } from '@/services/api/accountApi';

import { useConfirmedForm, type ConfirmedForm } from './useConfirmedForm';

export function usePasswordForm(onSaved: () => void): ConfirmedForm {
  const { api } = useAccount();
  const { session } = useRuntime();
  const user = useUser();
  return useConfirmedForm({
    hasNewPassword: true,
    async onSubmit(confirmation, newPassword) {
      await changePassword(api, { ...confirmation, newPassword });
      await session.updateUser({ ...user, hasPassword: true });
      onSaved();
    },
  });
}
