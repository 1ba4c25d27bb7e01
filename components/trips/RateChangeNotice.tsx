import { Notice } from '@components/ui/Notice';
import type { Trip } from '@lib/domain/records/trip';
import { formatRate } from '@lib/format/formatTrip';

import { useDraftRate } from './useDraftRate';

export function RateChangeNotice({ trip }: { trip: Trip }) {
  const { rateCentsPerMile } = useDraftRate(trip);
  if (rateCentsPerMile === trip.rateCentsPerMile) return null;
  const change = `${formatRate(trip.rateCentsPerMile)} to ${formatRate(rateCentsPerMile)}`;
  return (
    <Notice isAlert tone="accent" message={`This date changes the rate from ${change} a mile.`} />
  );
}
