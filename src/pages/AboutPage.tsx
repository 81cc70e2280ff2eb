import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { Badge, ListGroup, ListRow, Logo, Screen, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

const PRINCIPLES = [
  { name: 'offline', icon: 'cloud-offline-outline' },
  { name: 'private', icon: 'eye-off-outline' },
  { name: 'portable', icon: 'share-outline' },
] as const;

export function AboutPage(): ReactElement {
  const { t } = useTranslation();
  const { version } = useServices().appInfo;
  return (
    <Screen title={t('legal.about.title')}>
      <View style={styles.introduction}>
        <Logo size={72} />
        <Text variant="headline">{t('common.appName')}</Text>
        <Text tone="subtle" align="center">
          {t('legal.about.tagline')}
        </Text>
        <Badge label={t('legal.about.version', { version })} />
      </View>
      <ListGroup>
        {PRINCIPLES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`legal.about.principles.${name}.title`)}
            subtitle={t(`legal.about.principles.${name}.body`)}
          />
        ))}
      </ListGroup>
      <LegalLinks pages={['privacy', 'terms', 'licenses']} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
