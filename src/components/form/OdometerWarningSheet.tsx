import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import type { DistanceUnit } from '@/domain/model';
import type { OdometerWarning } from '@/domain/odometer';
import { useFormatter } from '@/hooks/useFormatter';

interface OdometerWarningSheetProps {
  /** The sheet is visible while there is a warning. */
  warning: OdometerWarning | null;
  unit: DistanceUnit;
  onConfirm: () => void;
  onClose: () => void;
}

export function OdometerWarningSheet({
  warning,
  unit,
  ...callbacks
}: OdometerWarningSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();

  const title = warning ? t(`validation.odometerWarning.title.${warning.kind}`) : '';
  const message = warning
    ? t(`validation.odometerWarning.message.${warning.kind}`, {
        value: formatDistance(warning.value, unit),
        reference: formatDistance(warning.reference.value, unit),
        difference: formatDistance(warning.value - warning.reference.value, unit),
        date: formatDate(warning.reference.date),
      })
    : '';

  return (
    <ConfirmSheet
      isVisible={warning !== null}
      title={title}
      message={message}
      confirmLabel={t('validation.odometerWarning.confirm')}
      cancelLabel={t('validation.odometerWarning.cancel')}
      {...callbacks}
    />
  );
}
