import { router } from 'expo-router';

import { SegmentedControl } from '@components/ui/SegmentedControl';
import { VehicleTabScreen } from '@components/vehicles/VehicleTabScreen';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { isPlugIn } from '@lib/domain/vehicle';

import { ChargingSegment } from './ChargingSegment';
import { DiagnosesSegment } from './DiagnosesSegment';
import { RangeSegment } from './RangeSegment';
import { ServiceSegment } from './ServiceSegment';
import { SoftwareSegment } from './SoftwareSegment';

const SERVICE_SEGMENT = { value: 'service', label: 'Service', List: ServiceSegment };
const COMMON_SEGMENTS = [
  SERVICE_SEGMENT,
  { value: 'diagnoses', label: 'Diagnoses', List: DiagnosesSegment },
];
const PLUG_IN_SEGMENTS = [
  ...COMMON_SEGMENTS,
  { value: 'charging', label: 'Charging', List: ChargingSegment },
  { value: 'range', label: 'Range', List: RangeSegment },
  { value: 'software', label: 'Software', List: SoftwareSegment },
];

interface HistoryScreenProps {
  vehicle: Vehicle;
  /** A segment that the vehicle does not have opens Service. */
  segmentName: string | undefined;
}

export function HistoryScreen({ vehicle, segmentName }: HistoryScreenProps) {
  const segments = isPlugIn(vehicle) ? PLUG_IN_SEGMENTS : COMMON_SEGMENTS;
  const { value, List } = segments.find(({ value }) => value === segmentName) ?? SERVICE_SEGMENT;
  return (
    <VehicleTabScreen
      title="History"
      isScrollable={false}
      banner={
        <SegmentedControl
          label="Kind of record"
          options={segments}
          value={value}
          onChange={(segment) => router.setParams({ segment })}
        />
      }
    >
      <List vehicle={vehicle} />
    </VehicleTabScreen>
  );
}
