import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { PhotoFile } from '@/hooks/photos/usePhotoFile';
import { radius } from '@/theme';

export const UNAVAILABLE_ICONS = {
  missing: 'image-outline',
  downloadFailed: 'cloud-offline-outline',
} satisfies Record<string, IconName>;

/** A square that fills its parent's width. The control around it carries the label. */
export function Thumbnail({ file }: { file: PhotoFile }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.surfaceRaised, borderColor: colors.outline }]}
    >
      {file.status === 'loading' && <ActivityIndicator color={colors.textSubtle} />}
      {'retry' in file && <Icon name={UNAVAILABLE_ICONS[file.status]} size={24} />}
      {file.status === 'ready' && (
        <Image
          testID="thumbnail"
          source={file.uri}
          // A disk cache would keep a copy after the photo or the account is deleted.
          cachePolicy="memory"
          contentPosition="top"
          onError={file.onDecodeError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
