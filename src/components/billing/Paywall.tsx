import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FormScreen, Text, useIsTextLarge } from '@/components/ui';
import { useBillingActions } from '@/hooks/billing/useBillingActions';
import { useOffer } from '@/hooks/billing/useOffer';
import { spacing } from '@/theme';

import { BillingNotice } from './BillingNotice';
import { ProBenefits } from './ProBenefits';

export function Paywall(): ReactElement {
  const { t } = useTranslation();
  const { offer, isLoading, problem: offerProblem, reload } = useOffer();
  const { runAction, pendingAction, problem: actionProblem } = useBillingActions();
  const problem = actionProblem ?? offerProblem;
  const isBusy = pendingAction !== null;
  // With large text a pinned footer could cover the screen, so it scrolls with the rest.
  const isFooterPinned = !useIsTextLarge();

  const footer = (
    <>
      {problem && <BillingNotice problem={problem} />}
      {offer && (
        <Text variant="caption" tone="subtle" align="center">
          {t(`paywall.renewal.${offer.renewalPeriod}`, { price: offer.formattedPrice })}
        </Text>
      )}
      {isLoading && <Button label={t('paywall.loadingOffer')} isLoading />}
      {offerProblem === 'unreachable' && <Button label={t('common.retry')} onPress={reload} />}
      {offer && (
        <Button
          label={t(`paywall.purchase.${offer.renewalPeriod}`, { price: offer.formattedPrice })}
          isLoading={pendingAction === 'purchase'}
          disabled={isBusy}
          onPress={() => runAction('purchase')}
        />
      )}
      <Button
        variant="text"
        label={t('paywall.restore')}
        isLoading={pendingAction === 'restore'}
        disabled={isBusy}
        onPress={() => runAction('restore')}
      />
    </>
  );

  return (
    <FormScreen title={t('paywall.title')} footer={isFooterPinned && footer}>
      <View style={styles.introduction}>
        <Text variant="headline">
          {t('paywall.headline.start')}
          <Text variant="headline" tone="primary">
            {t('paywall.headline.accent')}
          </Text>
        </Text>
        <Text variant="secondary" tone="subtle">
          {t('paywall.freeFeatures')}
        </Text>
      </View>
      <ProBenefits />
      {!isFooterPinned && footer}
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((page) => (
          <Button
            key={page}
            role="link"
            variant="text"
            size="small"
            label={t(`paywall.${page}`)}
            onPress={() => router.push(`/${page}`)}
          />
        ))}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
