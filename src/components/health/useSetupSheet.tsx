import { useState, type ReactElement } from 'react';

import type { SetupKind } from '@/domain/healthSetup';
import type { HealthItem, Vehicle } from '@/domain/model';

import { SetupSheet } from './SetupSheet';

export type OpenSetup = (kind: SetupKind, items: HealthItem[]) => void;

interface SetupSheetControl {
  openSetup: OpenSetup;
  setupSheet: ReactElement | null;
}

export function useSetupSheet(vehicle: Vehicle): SetupSheetControl {
  const [request, setRequest] = useState<{ kind: SetupKind; items: HealthItem[] } | null>(null);
  const [openCount, setOpenCount] = useState(0);
  const [isVisible, setIsVisible] = useState(false);
  return {
    openSetup(kind, items) {
      setRequest({ kind, items });
      setOpenCount(openCount + 1);
      setIsVisible(true);
    },
    setupSheet: request && (
      <SetupSheet
        key={openCount}
        {...request}
        vehicle={vehicle}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    ),
  };
}
