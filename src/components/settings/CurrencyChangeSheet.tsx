import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useSaveCurrency } from '@/hooks/settings/useSaveCurrency';
import { useCurrency } from '@/hooks/useCurrency';
import { useFormatter } from '@/hooks/useFormatter';

const EXAMPLE_AMOUNT_MINOR = 12_000;

interface CurrencyChangeSheetProps {
  /** The currency to switch to, or null while the sheet is closed. */
  currency: string | null;
  onClose: () => void;
  onSaved: () => void;
}

export function CurrencyChangeSheet({
  currency,
  onClose,
  onSaved,
}: CurrencyChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentCurrency = useCurrency();
  const save = useSaveCurrency();
  const nextCurrency = currency ?? currentCurrency;
  const nextFormatter = useFormatter(nextCurrency);

  function closeSheet(): void {
    save.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={currency !== null}
      title={t('settings.currency.confirmTitle', { currency: nextCurrency })}
      message={t('settings.currency.confirmMessage', {
        before: formatter.formatMoney(EXAMPLE_AMOUNT_MINOR),
        after: nextFormatter.formatMoney(EXAMPLE_AMOUNT_MINOR),
      })}
      confirmLabel={t('settings.currency.confirm')}
      isLoading={save.isPending}
      error={save.isError ? t('common.saveFailed') : undefined}
      onClose={closeSheet}
      onConfirm={() =>
        save.mutate(nextCurrency, {
          onSuccess: () => {
            onClose();
            onSaved();
          },
        })
      }
    />
  );
}
