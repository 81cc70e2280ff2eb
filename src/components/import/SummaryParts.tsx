import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Divider, Icon, type IconName, Stat, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import type { ImportPlan } from '@/services/import/plan/planTypes';
import { spacing } from '@/theme';

export function SummaryNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} />
      <Text variant="secondary" tone="subtle" style={styles.flexibleText}>
        {text}
      </Text>
    </View>
  );
}

export function FileHeading({
  fileName,
  formatName,
}: {
  fileName: string;
  formatName: string;
}): ReactElement {
  return (
    <View style={styles.file}>
      <Text variant="secondary" weight="medium" numberOfLines={1} style={styles.flexibleText}>
        {fileName}
      </Text>
      <Badge tone="primary" label={formatName} />
    </View>
  );
}

interface ImportTotalProps {
  plan: Pick<ImportPlan, 'totalMinor' | 'firstDate' | 'lastDate'>;
  /** Defaults to the account's. */
  currency?: string;
}

export function ImportTotal({ plan, currency }: ImportTotalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter(currency);
  const { firstDate, lastDate } = plan;
  const dateRange =
    firstDate && lastDate
      ? [...new Set([firstDate, lastDate])].map(formatDate).join(' – ')
      : undefined;
  return (
    <>
      <Stat
        size="lead"
        label={t('import.preview.total')}
        value={formatMoney(plan.totalMinor)}
        caption={dateRange}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { flexDirection: 'row', gap: spacing.sm },
  flexibleText: { flex: 1 },
});
