import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, Button, EmptyState, Screen, useAnnouncement } from '@/components/ui';
import { useImportPhrases } from '@/hooks/import/useImportPhrases';
import type { ImportOutcome } from '@/hooks/import/useImportWrite';

import { UndoImportSheet } from './UndoImportSheet';

interface ImportResultProps {
  outcome: ImportOutcome;
  onPickFile: () => void;
  onUndone: () => void;
}

export function ImportResult({
  outcome: { batch, vehicles, hasGuessedDetails },
  onPickFile,
  onUndone,
}: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const { formatContent } = useImportPhrases();
  const [isUndoVisible, setIsUndoVisible] = useState(false);
  const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;
  const summary = t('import.result.message', { content: formatContent(batch) });
  useAnnouncement(summary);

  const openAction: Action = onlyVehicle
    ? {
        label: t('import.result.openVehicle', { name: onlyVehicle.name }),
        onPress() {
          router.dismissTo('/');
          router.push(`/vehicles/${onlyVehicle.id}`);
        },
      }
    : { label: t('import.result.openGarage'), onPress: () => router.dismissTo('/') };

  return (
    <Screen title={t('import.title')}>
      <EmptyState
        icon="checkmark-done-outline"
        title={t('import.result.title')}
        message={hasGuessedDetails ? `${summary} ${t('import.result.checkVehicle')}` : summary}
        action={openAction}
      >
        <Button variant="secondary" label={t('import.result.importAnother')} onPress={onPickFile} />
        <Button
          variant="text"
          label={t('import.undo.action')}
          onPress={() => setIsUndoVisible(true)}
        />
      </EmptyState>
      <UndoImportSheet
        batch={isUndoVisible ? batch : null}
        onClose={() => setIsUndoVisible(false)}
        onUndone={onUndone}
      />
    </Screen>
  );
}
