import { useOverlays } from '@components/ui/overlay/OverlayContext';
import type { OdometerReading } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';

import { OdometerSheet } from './OdometerSheet';

/** Returns a function that opens the sheet for a new reading, or for an existing one. */
export function useOdometerSheet(vehicle: Vehicle) {
  const { openSheet } = useOverlays();
  return (reading?: OdometerReading) =>
    openSheet((close) => <OdometerSheet vehicle={vehicle} reading={reading} onClose={close} />);
}
