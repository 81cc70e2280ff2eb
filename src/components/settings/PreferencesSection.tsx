import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, ListGroup, ListRow, Section } from '@/components/ui';
import { DISTANCE_UNITS } from '@/domain/model';
import { useCurrency } from '@/hooks/useCurrency';
import { useSetting } from '@/hooks/useSetting';
import { LANGUAGES } from '@/i18n/i18n';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const currency = useCurrency();
  const [distanceUnit, setDistanceUnit] = useSetting('distanceUnit');
  const [theme, setTheme] = useSetting('theme');
  const [language, setLanguage] = useSetting('language');
  const systemOption = { value: 'system', label: t('settings.followPhone') } as const;

  return (
    <Section title={t('settings.preferences')}>
      <ListGroup>
        <ListRow
          hasChevron
          title={t('settings.currency.title')}
          icon="cash-outline"
          detail={currency}
          onPress={() => router.push('/settings/currency')}
        />
        <ChoiceRow
          title={t('settings.unit.title')}
          icon="speedometer-outline"
          hint={t('settings.unit.hint')}
          options={DISTANCE_UNITS.map((value) => ({
            value,
            label: t(`vehicle.unit.${value}`),
          }))}
          value={distanceUnit}
          onChange={setDistanceUnit}
        />
        <ChoiceRow
          title={t('settings.theme.title')}
          icon="contrast-outline"
          options={[
            systemOption,
            { value: 'light', label: t('settings.theme.light') },
            { value: 'dark', label: t('settings.theme.dark') },
          ]}
          value={theme}
          onChange={setTheme}
        />
        <ChoiceRow
          title={t('settings.language.title')}
          icon="language-outline"
          options={[
            systemOption,
            ...LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) })),
          ]}
          value={language}
          onChange={setLanguage}
        />
      </ListGroup>
    </Section>
  );
}
