import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProSettingsSection } from '@/components/billing/ProSettingsSection';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { ReminderSettingsSection } from '@/components/reminders/ReminderSettingsSection';
import { AccountSummary } from '@/components/settings/AccountSummary';
import { DataSection } from '@/components/settings/DataSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { BackupSettingsSection } from '@/components/sync/BackupSettingsSection';
import { Screen } from '@/components/ui';

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <AccountSummary />
      <BackupSettingsSection />
      <ProSettingsSection />
      <PreferencesSection />
      <ReminderSettingsSection />
      <DataSection />
      <LegalLinks pages={['support', 'privacy', 'terms', 'about']} />
    </Screen>
  );
}
