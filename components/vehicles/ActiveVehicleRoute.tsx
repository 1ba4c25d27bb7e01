import { Fragment, type ReactNode, useState } from 'react';

import { StackScreen } from '@components/ui/screen/StackScreen';
import { useActiveVehicle, useVehicleById } from '@hooks/useData';
import type { Vehicle } from '@lib/domain/records/vehicle';

import { NoVehicleState } from './NoVehicleState';
import { VehicleTabScreen } from './VehicleTabScreen';

interface ActiveVehicleRouteProps {
  /** The title and sentence to show while there is no vehicle. */
  title: string;
  emptyMessage?: string;
  isTab?: boolean;
  /** A reminder can switch vehicles under an open form, which must still save to its own. */
  keepsInitialVehicle?: boolean;
  children: (vehicle: Vehicle) => ReactNode;
}

/** Hands the active vehicle to a screen, whose state starts afresh for each vehicle. */
export function ActiveVehicleRoute({
  title,
  emptyMessage = 'Everything in Milewright belongs to a vehicle.',
  isTab = false,
  keepsInitialVehicle = !isTab,
  children,
}: ActiveVehicleRouteProps) {
  const activeVehicle = useActiveVehicle();
  const [initialVehicleId] = useState(activeVehicle?.id);
  const vehicle =
    useVehicleById(keepsInitialVehicle ? initialVehicleId : undefined) ?? activeVehicle;
  if (vehicle) return <Fragment key={vehicle.id}>{children(vehicle)}</Fragment>;

  const EmptyScreen = isTab ? VehicleTabScreen : StackScreen;
  return (
    <EmptyScreen title={title}>
      <NoVehicleState message={emptyMessage} />
    </EmptyScreen>
  );
}
