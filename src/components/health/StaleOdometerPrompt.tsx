import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { listStaleOdometerItems } from '@/domain/dueItems';
import { describeOdometerPrompt } from '@/i18n/reminderPhrases';

interface StaleOdometerPromptProps {
  summaries: VehicleHealthSummary[];
}

/** One prompt for all `summaries`. Renders nothing unless an item has probably become due. */
export function StaleOdometerPrompt({ summaries }: StaleOdometerPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const prompt = describeOdometerPrompt(t, listStaleOdometerItems(summaries, useCurrentDate()));
  if (prompt === null) return null;
  return (
    <Notice
      icon="speedometer-outline"
      title={prompt.title}
      message={prompt.message}
      action={{ label: prompt.actionLabel, onPress: () => router.push(prompt.path) }}
    />
  );
}
