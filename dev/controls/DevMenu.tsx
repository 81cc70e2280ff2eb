import { addDays } from 'date-fns';
import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup, Notice, Section } from '@/components/ui';

import { DATASET_NAMES } from '../datasets/datasets';
import { type FakeBillingState, FREE_ENTITLEMENT, PRO_ENTITLEMENT } from '../fakes/fakeBilling';
import { DEFAULT_STAND_IN_STATE, type StandInState } from '../standIn/standInState';
import type { DevControls } from './devControls';

type MenuActions = Record<string, () => void | Promise<void>>;

const SLOW_RESPONSE_MS = 12_000;

function createMenuSections(controls: DevControls): Record<string, MenuActions> {
  const setBilling = (billing: Partial<FakeBillingState>) => () =>
    controls.setDevState({ billing });
  const setStandIn = (changes: Partial<StandInState>) => () =>
    controls.setStandInState({ ...DEFAULT_STAND_IN_STATE, ...changes });
  const advanceClock = (dayCount: number) => () =>
    controls.setDevState({
      now: addDays(controls.runtime.services.clock.getNow(), dayCount).toISOString(),
    });

  return {
    Datasets: {
      ...Object.fromEntries(DATASET_NAMES.map((name) => [name, () => controls.loadDataset(name)])),
      'Delete all vehicles': controls.deleteAllVehicles,
    },
    Billing: {
      Free: setBilling({ entitlement: FREE_ENTITLEMENT }),
      PRO: setBilling({ entitlement: PRO_ENTITLEMENT }),
      'Accept purchases': setBilling({ purchaseStatus: 'purchased', isReachable: true }),
      'Cancel purchases': setBilling({ purchaseStatus: 'cancelled' }),
      Unreachable: setBilling({ isReachable: false }),
    },
    Network: {
      Online: () => controls.setDevState({ isOnline: true }),
      Offline: () => controls.setDevState({ isOnline: false }),
    },
    Clock: {
      'System time': () => controls.setDevState({ now: null }),
      '+30 days': advanceClock(30),
      '+365 days': advanceClock(365),
    },
    'Stand-in server (dev:fake-server only)': {
      Normal: setStandIn({}),
      Fail: setStandIn({ errorCode: 'server_error' }),
      Delay: setStandIn({ delayMs: SLOW_RESPONSE_MS }),
      Refuse: setStandIn({ errorCode: 'session_ended' }),
    },
  };
}

export function DevMenu({ controls }: { controls: DevControls }): ReactElement {
  const [status, setStatus] = useState('Everything but the datasets resets on a reload.');

  async function runAction(label: string, action: MenuActions[string]): Promise<void> {
    setStatus(`${label}: running`);
    try {
      await action();
      setStatus(`${label}: done`);
    } catch (error) {
      setStatus(`${label}: ${String(error)}`);
    }
  }

  return (
    <>
      <Notice message={status} />
      {Object.entries(createMenuSections(controls)).map(([title, actions]) => (
        <Section key={title} title={title}>
          <ChipGroup label={title}>
            {Object.entries(actions).map(([label, action]) => (
              <Chip key={label} label={label} onPress={() => runAction(label, action)} />
            ))}
          </ChipGroup>
        </Section>
      ))}
    </>
  );
}
