import { useOverlays } from '@components/ui/overlay/OverlayContext';
import type { ScheduleItem } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';

import { type CompletionOptions, CompletionSheet } from './CompletionSheet';

export function useCompletionSheet(vehicle: Vehicle, item: ScheduleItem) {
  const { openSheet } = useOverlays();
  return (options: CompletionOptions = {}) =>
    openSheet((close) => (
      <CompletionSheet {...options} vehicle={vehicle} item={item} onClose={close} />
    ));
}
