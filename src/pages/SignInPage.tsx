import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignInForm } from '@/components/signIn/SignInForm';
import { Button, FormScreen, Logo, Notice, Text } from '@/components/ui';
import { useSessionState } from '@/hooks/useSessionState';
import { useSetting } from '@/hooks/useSetting';
import { spacing } from '@/theme';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const [unit] = useSetting('distanceUnit');
  const session = useSessionState();
  const expiredEmail = session.status === 'signedOut' ? session.expiredEmail : null;

  return (
    <FormScreen>
      <View style={styles.page}>
        <View style={styles.brand}>
          <Logo size={44} />
          <Text variant="title">{t('common.appName')}</Text>
        </View>
        <View style={styles.introduction}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1}>
            <Trans
              i18nKey={`signIn.headline.${unit}`}
              components={{
                accent: <Text variant="display" tone="primary" maxFontSizeMultiplier={1} />,
              }}
            />
          </Text>
          {expiredEmail === null ? (
            <Text tone="subtle">{t('signIn.introduction')}</Text>
          ) : (
            <Notice title={t('signIn.expired.title')} message={t('signIn.expired.message')} />
          )}
        </View>
        <SignInForm initialEmail={expiredEmail ?? ''} />
        <Notice
          icon="shield-checkmark-outline"
          title={t('signIn.privacy.title')}
          message={t('signIn.privacy.message')}
        />
      </View>
      <View>
        <Text variant="caption" tone="subtle" align="center">
          {t('signIn.agreement')}
        </Text>
        <View style={styles.links}>
          {(['terms', 'privacy', 'support'] as const).map((page) => (
            <Button
              key={page}
              variant="text"
              size="small"
              label={t(`legal.${page}.title`)}
              onPress={() => router.push(`/${page}`)}
            />
          ))}
        </View>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingHorizontal: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introduction: { gap: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -spacing.lg,
  },
});
