import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { PartLine } from '@/domain/model';
import { calculatePartTotal } from '@/domain/money';
import { useFormatter } from '@/hooks/useFormatter';

interface PartRowProps {
  part: PartLine;
  onPress?: () => void;
}

export function PartRow({ part, onPress }: PartRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatMoney } = useFormatter();
  const quantityText = t('record.part.quantityTimesCost', {
    quantity: formatInteger(part.quantity),
    cost: formatMoney(part.costMinor),
  });
  return (
    <ListRow
      title={part.name}
      subtitle={part.quantity > 1 ? quantityText : undefined}
      value={formatMoney(calculatePartTotal(part))}
      onPress={onPress}
    />
  );
}
