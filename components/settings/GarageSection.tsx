import { useReminders } from '@components/reminders/useReminders';
import { useToday } from '@hooks/useClock';
import { useData } from '@hooks/useData';
import { getRateOnDate } from '@lib/domain/mileageRate';
import { getShortName } from '@lib/domain/vehicle';
import { formatRate } from '@lib/format/formatTrip';
import { joinDetails } from '@lib/format/joinDetails';

import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

const REMINDER_STATUS_LABELS = {
  off: 'Off',
  on: 'On',
  needsPermission: 'Needs your permission',
  denied: 'Blocked in your phone settings',
  failed: "Couldn't be scheduled",
};

export function GarageSection() {
  const vehicles = useData((state) => state.vehicles);
  const rateOverridesByYear = useData((state) => state.settings.rateOverridesByYear);
  const reminders = useReminders();
  const { rateCentsPerMile, isRateProvisional } = getRateOnDate(useToday(), rateOverridesByYear);

  return (
    <SettingsSection title="Garage">
      <LinkRow
        href="/vehicles"
        icon="car-multiple"
        title="Vehicles"
        detail={vehicles.map(getShortName).join(', ') || 'None yet'}
      />
      <LinkRow
        href="/settings/reminders"
        icon="bell-outline"
        title="Reminders"
        detail={REMINDER_STATUS_LABELS[reminders.status]}
      />
      <LinkRow
        href="/settings/mileage-rates"
        icon="cash-multiple"
        title="Mileage rates"
        detail={joinDetails(
          `${formatRate(rateCentsPerMile)} a mile`,
          isRateProvisional && 'Provisional',
        )}
      />
    </SettingsSection>
  );
}
