import { Notice } from '@components/ui/Notice';
import type { DistanceUnit } from '@contracts/common';
import { convertMeters } from '@lib/domain/openTrip';
import { formatDistance } from '@lib/format/formatNumber';

interface BridgedGapNoticeProps {
  bridgedMeters: number;
  unit: DistanceUnit;
}

export function BridgedGapNotice({ bridgedMeters, unit }: BridgedGapNoticeProps) {
  if (bridgedMeters === 0) return null;
  const distance = formatDistance(convertMeters(bridgedMeters, unit), unit, 'tenths');
  return (
    <Notice
      tone="accent"
      icon="map-marker-path"
      message={`${distance} without a signal was measured as a straight line, so the total may be a little short.`}
    />
  );
}
