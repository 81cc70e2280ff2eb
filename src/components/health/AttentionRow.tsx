import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '@/components/ui';
import type { ItemHealth } from '@/domain/itemHealth';
import type { DistanceUnit } from '@/domain/model';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { getItemName } from '@/i18n/healthPhrases';

import { getItemIcon, STATUS_TONES } from './healthAppearance';
import { openItemGuide, openItemRecordForm } from './healthNavigation';

interface AttentionRowProps {
  item: ItemHealth;
  unit: DistanceUnit;
  /** Set in a list that spans several vehicles. */
  vehicleName?: string;
}

export function AttentionRow({ item, unit, vehicleName }: AttentionRowProps): ReactElement {
  const { t } = useTranslation();
  const phrases = useHealthPhrases();
  const itemName = getItemName(item, t);
  const title = vehicleName === undefined ? itemName : `${vehicleName} · ${itemName}`;
  return (
    <ListRow
      title={title}
      titleLineCount={2}
      subtitle={phrases.describeStatus(item, unit)}
      subtitleTone={STATUS_TONES[item.status]}
      icon={getItemIcon(item.key)}
      iconTone={STATUS_TONES[item.status]}
      onPress={() => openItemGuide(item)}
      action={
        <Button
          label={t('health.attention.logIt')}
          aria-label={t('health.attention.logItFor', { name: title })}
          variant="outline"
          size="small"
          onPress={() => openItemRecordForm(item)}
        />
      }
    />
  );
}
