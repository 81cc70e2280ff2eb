import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemIcon } from '@/components/health/healthAppearance';
import { openItemGuide } from '@/components/health/healthNavigation';
import { Icon, ListGroup, ListItem, ListRow, Section, Stat, Text } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { Outlook } from '@/db/analytics/analytics';
import type { ExpectedService } from '@/domain/expectedServices';
import { sumAmounts } from '@/domain/money';
import { useFormatter } from '@/hooks/useFormatter';
import { getItemName } from '@/i18n/healthPhrases';
import { spacing } from '@/theme';

interface ExpectedServicesSectionProps {
  vehicleId: string;
  outlook: Outlook;
}

export function ExpectedServicesSection(props: ExpectedServicesSectionProps): ReactElement {
  const { expectedServices, unforecastItemCount } = props.outlook;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const amountsMinor = expectedServices.flatMap(({ price }) => price?.totalMinor ?? []);
  const unpricedCount = expectedServices.length - amountsMinor.length;

  return (
    <Section title={t('analytics.expected.title')}>
      <ListGroup>
        <View style={styles.summary}>
          {expectedServices.length === 0 ? (
            <Text variant="secondary" tone="subtle">
              {t('analytics.expected.none')}
            </Text>
          ) : (
            <Stat
              size="large"
              label={t('analytics.expected.total')}
              value={amountsMinor.length === 0 ? '—' : formatMoney(sumAmounts(amountsMinor))}
              caption={
                unpricedCount === 0
                  ? t('analytics.expected.basis')
                  : t('analytics.expected.unpriced', { count: unpricedCount })
              }
            />
          )}
        </View>
        {expectedServices.map((service) => (
          <ExpectedServiceRow key={service.item.id} service={service} />
        ))}
        {unforecastItemCount > 0 && (
          <ListItem onPress={() => router.push(`/vehicles/${props.vehicleId}/health`)}>
            <Text variant="secondary" tone="subtle" style={styles.note}>
              {t('analytics.expected.unforecast', { count: unforecastItemCount })}
            </Text>
            <Icon name="chevron-forward" size={16} />
          </ListItem>
        )}
      </ListGroup>
    </Section>
  );
}

function ExpectedServiceRow({ service }: { service: ExpectedService }): ReactElement {
  const { item, firstDate, occurrenceCount, price } = service;
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const timing =
    firstDate === useCurrentDate()
      ? t('analytics.expected.dueNow')
      : t('analytics.expected.dueAround', { month: formatMonth(firstDate, 'short') });

  return (
    <ListRow
      icon={getItemIcon(item.key)}
      title={getItemName(item, t)}
      subtitle={t('analytics.expected.timing', { count: occurrenceCount, timing })}
      {...(price
        ? { value: formatMoney(price.totalMinor) }
        : { detail: t('analytics.expected.noPrice') })}
      onPress={() => openItemGuide(item)}
    >
      {price && (
        <Text variant="caption" tone="subtle">
          {t('analytics.expected.lastPrice', {
            count: price.bill.itemCount,
            amount: formatMoney(price.bill.totalMinor),
            month: formatMonth(price.bill.date, 'short'),
          })}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  note: { flex: 1 },
});
