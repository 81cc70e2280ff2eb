import type { IconName } from '@/components/ui';
import type { RecordCategory } from '@/domain/model';

export const CATEGORY_ICONS: Record<RecordCategory, IconName> = {
  maintenance: 'build-outline',
  repair: 'construct-outline',
  part_replacement: 'cog-outline',
  inspection: 'clipboard-outline',
  other: 'receipt-outline',
};
