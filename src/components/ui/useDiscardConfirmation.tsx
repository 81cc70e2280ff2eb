import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { closeScreen } from './closeScreen';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardConfirmation {
  /** Render this anywhere in the form. */
  discardSheet: ReactElement;
  /** Runs `navigate`, by default `closeScreen`, without the question. Call it after a save. */
  leaveForm: (navigate?: () => void) => void;
}

/** Asks before a changed form is closed by its button, Android's back button or a swipe. */
export function useDiscardConfirmation(
  hasChanges: boolean,
  onDiscard?: () => void,
): DiscardConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasChanges && exit === null, ({ data }) => setBlockedAction(data.action));

  // Runs in an effect, so that the guard above is off before the navigation starts.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  function leaveForm(navigate = closeScreen): void {
    setExit({ navigate });
  }

  function discardChanges(): void {
    if (!blockedAction) return;
    setBlockedAction(null);
    onDiscard?.();
    leaveForm(() => navigation.dispatch(blockedAction));
  }

  const discardSheet = (
    <ConfirmSheet
      isDestructive
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, leaveForm };
}
