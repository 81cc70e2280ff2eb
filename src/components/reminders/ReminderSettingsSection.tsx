import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, ListGroup, Section, SwitchRow } from '@/components/ui';
import { isOwned } from '@/domain/vehicle';
import { useSetting } from '@/hooks/useSetting';
import { useVehicles } from '@/hooks/vehicles/useVehicles';

import { PermissionNotice } from './PermissionNotice';

export function ReminderSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting('areRemindersEnabled');
  const [widgetVehicleId, setWidgetVehicleId] = useSetting('widgetVehicleId');
  const vehicles = (useVehicles().data ?? []).filter(isOwned);
  const widgetVehicle = vehicles.find(({ id }) => id === widgetVehicleId) ?? vehicles[0];

  return (
    <>
      <Section title={t('reminders.settings.title')}>
        <ListGroup>
          <SwitchRow
            title={t('reminders.settings.enabled')}
            subtitle={t(
              isEnabled ? 'reminders.settings.enabledHint' : 'reminders.settings.disabledHint',
            )}
            icon="notifications-outline"
            value={isEnabled}
            onValueChange={setIsEnabled}
          />
          {widgetVehicle && (
            <ChoiceRow
              title={t('reminders.settings.widgetVehicle')}
              icon="grid-outline"
              hint={t('reminders.settings.widgetHint')}
              options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
              value={widgetVehicle.id}
              onChange={setWidgetVehicleId}
            />
          )}
        </ListGroup>
      </Section>
      <PermissionNotice />
    </>
  );
}
