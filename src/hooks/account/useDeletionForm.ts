import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { deleteAccount } from '@/services/api/accountApi';

import { useConfirmedForm, type ConfirmedForm } from './useConfirmedForm';

/** `onDeleted` is told whether the account's data was also erased from this phone. */
export function useDeletionForm(onDeleted: (isErased: boolean) => void): ConfirmedForm {
  const account = useAccount();
  const { session } = useRuntime();
  return useConfirmedForm({
    hasNewPassword: false,
    async onSubmit(confirmation) {
      await deleteAccount(account.api, confirmation);
      await session.signOutAndErase(account).then(
        () => onDeleted(true),
        () => onDeleted(false),
      );
    },
  });
}
