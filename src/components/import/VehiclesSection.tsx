import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedRows, Section } from '@/components/ui';
import { useVehicles } from '@/hooks/vehicles/useVehicles';
import { SKIP_VEHICLE } from '@/services/import/plan/planTypes';

import type { ChoiceProps } from './choiceProps';
import { VehiclePlanCard } from './VehiclePlanCard';

export function VehiclesSection({ plan, choices, onChange }: ChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: existingVehicles = [] } = useVehicles();
  if (plan.vehicles.length === 0) return null;

  return (
    <Section title={t('import.vehicles.section', { count: plan.vehicles.length })}>
      <PagedRows items={plan.vehicles}>
        {(vehiclePlans) =>
          vehiclePlans.map((vehiclePlan) => {
            const { key, target } = vehiclePlan;
            return (
              <VehiclePlanCard
                key={key}
                plan={vehiclePlan}
                existingVehicles={existingVehicles}
                isOneOfSeveral={plan.vehicles.length > 1 || target === SKIP_VEHICLE}
                onUnitChange={(unit) => onChange({ unit })}
                onChange={(choice) =>
                  onChange({
                    vehicles: {
                      ...choices.vehicles,
                      [key]: { ...choices.vehicles?.[key], ...choice },
                    },
                  })
                }
              />
            );
          })
        }
      </PagedRows>
    </Section>
  );
}
