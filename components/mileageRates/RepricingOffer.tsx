import { useState } from 'react';

import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { playHaptic } from '@components/ui/haptics';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { StatRow } from '@components/ui/StatRow';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import { useRepricing } from '@hooks/useMileageRates';
import { formatCents, formatCount } from '@lib/format/formatNumber';
import { repriceTrips } from '@stores/mileageRateActions';

/** Renders nothing unless `year` has a rate and trips that were saved before it did. */
export function RepricingOffer({ year }: { year: number }) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { showToast } = useOverlays();
  const repricing = useRepricing(year);
  const [isBusy, setIsBusy] = useState(false);
  if (!repricing) return null;

  const tripCount = formatCount(repricing.updatedTrips.length, 'trip');
  const vehicleCount = new Set(repricing.updatedTrips.map((trip) => trip.vehicleId)).size;
  const scope = vehicleCount > 1 ? `${tripCount} in ${vehicleCount} vehicles` : tripCount;

  async function updateTrips() {
    setIsBusy(true);
    if (await runAction(repriceTrips(runtime, year), "Couldn't update. No trip was changed.")) {
      playHaptic('success');
      showToast({ message: `${tripCount} updated` });
    }
    setIsBusy(false);
  }

  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {year} has a rate now
      </AppText>
      <AppText tone="supporting">
        You saved {scope} at a provisional rate. Nothing changes until you update.
      </AppText>
      <StatRow
        stats={[
          { label: 'Before', value: formatCents(repricing.previousCents) },
          { label: 'After', value: formatCents(repricing.updatedCents) },
        ]}
      />
      <Button
        label={`Update ${tripCount}`}
        size="medium"
        isBusy={isBusy}
        onPress={() => void updateTrips()}
      />
    </Card>
  );
}
