import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, MenuSheet, type MenuAction } from '@/components/ui';

interface CopySourceRowProps {
  title: string;
  subtitle?: string;
  /** One for each vehicle that intervals can be copied from. */
  sources: MenuAction[];
}

export function CopySourceRow({ sources, ...labels }: CopySourceRowProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <ListRow {...labels} icon="copy-outline" hasChevron onPress={() => setIsMenuVisible(true)} />
      <MenuSheet
        isVisible={isMenuVisible}
        title={t('health.copy.title')}
        actions={sources.map((source) => ({ ...source, icon: 'car-sport-outline' }))}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
