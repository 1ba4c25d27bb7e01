import { UnreadableDataNotice } from '@components/launch/UnreadableDataNotice';
import { TrackingBanner } from '@components/tracking/TrackingBanner';
import { TabScreen, type TabScreenProps } from '@components/ui/screen/TabScreen';
import { useActiveVehicle } from '@hooks/useData';

import { VehicleSwitcher } from './VehicleSwitcher';

/** The frame of all five tabs: the switcher, and the notices that apply on every tab. */
export function VehicleTabScreen({ banner, ...props }: Omit<TabScreenProps, 'trailing'>) {
  const vehicle = useActiveVehicle();
  return (
    <TabScreen
      {...props}
      trailing={vehicle && <VehicleSwitcher vehicle={vehicle} />}
      banner={
        <>
          <UnreadableDataNotice />
          <TrackingBanner />
          {banner}
        </>
      }
    />
  );
}
