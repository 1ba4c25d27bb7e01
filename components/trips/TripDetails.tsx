import { router } from 'expo-router';

import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { DetailRow } from '@components/ui/DetailRow';
import { Footnote } from '@components/ui/Footnote';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { Notice } from '@components/ui/Notice';
import { RowGroup } from '@components/ui/RowGroup';
import { useIsReadOnly } from '@hooks/usePlan';
import { toCalendarDate } from '@lib/domain/calendarDate';
import type { Trip } from '@lib/domain/records/trip';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getTripKind } from '@lib/domain/trip';
import { getShortName } from '@lib/domain/vehicle';
import { formatFullDate } from '@lib/format/formatDate';
import { formatCents } from '@lib/format/formatNumber';
import {
  formatMissingDetails,
  formatOdometerRange,
  formatTripDistance,
  formatTripRate,
  TRIP_KIND_LABELS,
} from '@lib/format/formatTrip';

interface TripDetailsProps {
  trip: Trip;
  vehicle: Vehicle;
}

export function TripDetails({ trip, vehicle }: TripDetailsProps) {
  const isReadOnly = useIsReadOnly(vehicle.id);
  const { isBusiness, parkingAndTollsCents } = trip;
  const distance = formatTripDistance(trip, vehicle.unit);
  const missingDetails = formatMissingDetails(trip);
  const editAction = { label: 'Add details', onPress: () => router.push(`/trips/${trip.id}/edit`) };
  const rows = [
    { label: 'Date', value: formatFullDate(trip.date) },
    { label: 'Purpose', value: trip.purpose },
    { label: 'Destination', value: trip.destination },
    { label: 'Odometer', value: formatOdometerRange(trip, vehicle.unit) },
    {
      label: 'Parking and tolls',
      value: parkingAndTollsCents === null ? null : formatCents(parkingAndTollsCents),
    },
    { label: 'Vehicle', value: getShortName(vehicle) },
  ];

  return (
    <>
      <Card>
        <HeadlineFigure
          label={isBusiness ? 'Deduction' : 'Distance'}
          action={
            <Badge
              label={TRIP_KIND_LABELS[getTripKind(trip)]}
              tone={isBusiness ? 'accent' : 'neutral'}
            />
          }
          value={isBusiness ? formatCents(trip.deductionCents) : distance}
          detail={isBusiness ? `${distance} at ${formatTripRate(trip)}` : 'Not deductible'}
        />
      </Card>
      {missingDetails !== null && (
        <Notice
          tone="warning"
          title={missingDetails}
          message="The IRS asks for the purpose and destination of every business trip."
          action={isReadOnly ? undefined : editAction}
        />
      )}
      <RowGroup>
        {rows.map(
          ({ label, value }) => value !== null && <DetailRow key={label} {...{ label, value }} />,
        )}
      </RowGroup>
      <Footnote icon={trip.source === 'gps' ? 'crosshairs-gps' : 'pencil-outline'}>
        {trip.source === 'gps' ? 'Tracked by GPS and saved on ' : 'Entered by hand on '}
        {formatFullDate(toCalendarDate(new Date(trip.createdAt)))}
      </Footnote>
    </>
  );
}
