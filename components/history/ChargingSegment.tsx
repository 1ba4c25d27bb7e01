import { router } from 'expo-router';

import { ChargingSummary } from '@components/ev/ChargingSummary';
import { ListRow } from '@components/ui/ListRow';
import { CHARGING_LOCATIONS } from '@constants/chargingLocations';
import { useRecords } from '@hooks/useData';
import { calculateChargingTotals } from '@lib/domain/charging';
import type { ChargingSession } from '@lib/domain/records/evLogs';
import { formatMonthAndDay } from '@lib/format/formatDate';
import { formatChargeSpan, formatChargingCost, formatEnergy } from '@lib/format/formatEv';
import { joinDetails } from '@lib/format/joinDetails';

import { RecordList } from './RecordList';
import type { SegmentProps } from './SegmentProps';

function renderRow(session: ChargingSession) {
  const { title, icon } = CHARGING_LOCATIONS[session.locationType];
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={joinDetails(formatMonthAndDay(session.date), formatChargeSpan(session))}
      amount={formatEnergy(session.kwh)}
      subAmount={formatChargingCost(session.costCents)}
      onPress={() => router.push(`/charging/${session.id}`)}
    />
  );
}

function formatMonthTotal(sessions: ChargingSession[]): string {
  const { kwh, costCents } = calculateChargingTotals(sessions);
  return joinDetails(formatEnergy(kwh), formatChargingCost(costCents));
}

export function ChargingSegment({ vehicle }: SegmentProps) {
  const sessions = useRecords(vehicle.id, 'chargingSessions');
  return (
    <RecordList
      vehicleId={vehicle.id}
      collection="chargingSessions"
      noun="Charging session"
      header={sessions[0] && <ChargingSummary sessions={sessions} latestDate={sessions[0].date} />}
      renderRow={renderRow}
      formatMonthTotal={formatMonthTotal}
      addAction={{ label: 'Add a charging session', onPress: () => router.push('/charging/add') }}
      empty={{
        icon: 'ev-station',
        title: 'No charging sessions yet',
        message: 'Log each charge to see your energy by month and what a kWh costs you.',
      }}
    />
  );
}
