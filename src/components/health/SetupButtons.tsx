import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import type { HealthItem } from '@/domain/model';
import { getItemName } from '@/i18n/healthPhrases';
import { spacing } from '@/theme';

import type { OpenSetup } from './useSetupSheet';

interface SetupButtonsProps {
  item: HealthItem;
  openSetup: OpenSetup;
}

export function SetupButtons({ item, openSetup }: SetupButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {(['last_done', 'original'] as const).map((kind) => {
        const label = t(`health.setup.action.${kind}`);
        return (
          <Button
            key={kind}
            label={label}
            aria-label={`${label}: ${getItemName(item, t)}`}
            variant="outline"
            size="small"
            onPress={() => openSetup(kind, [item])}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
