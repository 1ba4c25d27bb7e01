import { openAiAccess } from '@components/ai/ConsentPrompt';
import { AppText } from '@components/ui/AppText';
import { Footnote } from '@components/ui/Footnote';
import { Touchable } from '@components/ui/Touchable';
import { POWERTRAIN_LABELS } from '@constants/powertrains';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import { getCurrentOdometer } from '@lib/domain/odometer';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getFullName } from '@lib/domain/vehicle';
import { formatDistance } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';

interface DiagnosisDisclosureProps {
  vehicle: Vehicle;
}

export function DiagnosisDisclosure({ vehicle }: DiagnosisDisclosureProps) {
  const { odometerEntries } = useVehicleStatus(vehicle);
  const sentDetails = joinDetails(
    getFullName(vehicle),
    POWERTRAIN_LABELS[vehicle.powertrain].toLowerCase(),
    formatDistance(getCurrentOdometer(odometerEntries), vehicle.unit),
  );
  return (
    <Touchable hitSlop={8} onPress={openAiAccess}>
      <Footnote icon="lock-outline">
        Sends your photo, note and {sentDetails} to the AI.{' '}
        <AppText variant="label" tone="accent">
          What is sent
        </AppText>
      </Footnote>
    </Touchable>
  );
}
