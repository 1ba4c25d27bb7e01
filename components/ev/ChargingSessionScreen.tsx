import { RecordDetailScreen } from '@components/records/RecordDetailScreen';
import { Card } from '@components/ui/Card';
import { DetailRow } from '@components/ui/DetailRow';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { IconTile } from '@components/ui/IconTile';
import { RowGroup } from '@components/ui/RowGroup';
import { CHARGING_LOCATIONS } from '@constants/chargingLocations';
import { calculateChargingTotals } from '@lib/domain/charging';
import type { ChargingSession } from '@lib/domain/records/evLogs';
import { formatFullDate } from '@lib/format/formatDate';
import { formatChargeSpan, formatChargingCost, formatEnergyPrice } from '@lib/format/formatEv';
import { formatNumber } from '@lib/format/formatNumber';

interface ChargingSessionScreenProps {
  session: ChargingSession;
}

export function ChargingSessionScreen({ session }: ChargingSessionScreenProps) {
  const { title, icon } = CHARGING_LOCATIONS[session.locationType];
  const { centsPerKwh } = calculateChargingTotals([session]);
  const chargeSpan = formatChargeSpan(session);
  return (
    <RecordDetailScreen
      noun="Charging session"
      collection="chargingSessions"
      record={session}
      editHref={`/charging/${session.id}/edit`}
    >
      <Card>
        <HeadlineFigure
          label="Energy added"
          value={formatNumber(session.kwh, 'compact')}
          unit="kWh"
          detail={formatFullDate(session.date)}
          badge={<IconTile icon={icon} />}
        />
      </Card>
      <RowGroup>
        <DetailRow label="Where" value={title} />
        {chargeSpan && <DetailRow label="Battery" value={chargeSpan} />}
        <DetailRow label="Cost" value={formatChargingCost(session.costCents) ?? 'Not recorded'} />
        {centsPerKwh ? <DetailRow label="Per kWh" value={formatEnergyPrice(centsPerKwh)} /> : null}
      </RowGroup>
    </RecordDetailScreen>
  );
}
