import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { QueryBoundary, Screen } from '@/components/ui';
import type { Vehicle } from '@/domain/model';

import { NotFoundPage } from './NotFoundPage';

interface VehicleScreenProps<Data> extends Omit<
  ComponentProps<typeof Screen>,
  'subtitle' | 'children'
> {
  /** Its result is null for an unknown or deleted vehicle. */
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** The frame of a page about one vehicle, with its loading, error and not-found states. */
export function VehicleScreen<Data extends { vehicle: Vehicle }>({
  query,
  children,
  ...screenProps
}: VehicleScreenProps<Data>): ReactElement {
  if (query.data === null) return <NotFoundPage />;
  return (
    <Screen {...screenProps} subtitle={query.data?.vehicle.name}>
      <QueryBoundary query={query}>{(data) => data && children(data)}</QueryBoundary>
    </Screen>
  );
}
