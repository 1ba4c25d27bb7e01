import type { Vehicle } from '@lib/domain/records/vehicle';

export interface SegmentProps {
  vehicle: Vehicle;
}
