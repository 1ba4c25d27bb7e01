import { router } from 'expo-router';

import { ListRow } from '@components/ui/ListRow';
import type { IconName } from '@constants/icons';
import type { DistanceUnit } from '@contracts/common';
import type { Trip } from '@lib/domain/records/trip';
import { getTripKind, isIncomplete, type TripKind } from '@lib/domain/trip';
import { formatMonthAndDay } from '@lib/format/formatDate';
import { formatCents } from '@lib/format/formatNumber';
import { formatMissingDetails, formatTripDistance, TRIP_KIND_LABELS } from '@lib/format/formatTrip';
import { joinDetails } from '@lib/format/joinDetails';

interface TripRowProps {
  trip: Trip;
  unit: DistanceUnit;
}

const KIND_ICONS: Record<TripKind, IconName> = {
  business: 'briefcase-outline',
  commute: 'home-city-outline',
  personal: 'account-outline',
};

const DEFAULT_TITLES: Record<TripKind, string> = {
  business: 'Business trip',
  commute: 'Commute',
  personal: 'Personal trip',
};

export function TripRow({ trip, unit }: TripRowProps) {
  const kind = getTripKind(trip);
  const title = trip.purpose ?? DEFAULT_TITLES[kind];
  const distance = formatTripDistance(trip, unit);
  const businessTone = isIncomplete(trip) ? 'warning' : 'accent';
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      tone={trip.isBusiness ? businessTone : 'neutral'}
      title={title}
      detail={joinDetails(
        formatMonthAndDay(trip.date),
        trip.destination,
        !trip.isBusiness && title !== DEFAULT_TITLES[kind] && TRIP_KIND_LABELS[kind],
        formatMissingDetails(trip),
        trip.source === 'gps' && 'GPS',
      )}
      amount={trip.isBusiness ? formatCents(trip.deductionCents) : distance}
      subAmount={trip.isBusiness ? distance : undefined}
      onPress={() => router.push(`/trips/${trip.id}`)}
    />
  );
}
