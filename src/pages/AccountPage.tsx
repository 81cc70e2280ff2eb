import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignOutRow } from '@/components/account/SignOutRow';
import { IconTile, ListGroup, ListRow, Screen, Text } from '@/components/ui';
import { useUser } from '@/contexts/AccountContext';
import { useUserRefresh } from '@/hooks/account/useUserRefresh';
import { spacing } from '@/theme';

export function AccountPage(): ReactElement {
  const { t } = useTranslation();
  const { email, displayName, phoneNumber, homeRegion, hasPassword } = useUser();
  useUserRefresh();

  return (
    <Screen title={t('account.title')}>
      <View style={styles.identity}>
        <IconTile icon="person-outline" size={64} />
        <View style={styles.names}>
          <Text variant="heading" align="center">
            {displayName || email}
          </Text>
          {displayName ? (
            <Text variant="secondary" tone="subtle" align="center">
              {email}
            </Text>
          ) : null}
        </View>
      </View>
      <ListGroup>
        <ListRow
          hasChevron
          icon="id-card-outline"
          title={t('account.profile.title')}
          subtitle={[phoneNumber, homeRegion].filter(Boolean).join(' · ')}
          onPress={() => router.push('/settings/profile')}
        />
        <ListRow
          hasChevron
          icon="key-outline"
          title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
          subtitle={hasPassword ? undefined : t('account.password.setHint')}
          onPress={() => router.push('/settings/password')}
        />
        <ListRow
          hasChevron
          icon="phone-portrait-outline"
          title={t('account.sessions.title')}
          onPress={() => router.push('/settings/sessions')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          hasChevron
          icon="trash-outline"
          iconTone="danger"
          title={t('account.deletion.title')}
          titleTone="danger"
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  names: { alignSelf: 'stretch' },
});
