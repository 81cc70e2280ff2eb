import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} size={48} />
      <Text role="heading" aria-level={2} variant="headline">
        {title}
      </Text>
      <Text tone="subtle">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.sm },
});
