import { AboutSection } from '@components/settings/AboutSection';
import { DataSection } from '@components/settings/DataSection';
import { GarageSection } from '@components/settings/GarageSection';
import { PlanCard } from '@components/settings/PlanCard';
import { PlanSection } from '@components/settings/PlanSection';
import { PreferencesSection } from '@components/settings/PreferencesSection';
import { ReportsSection } from '@components/settings/ReportsSection';
import { PendingPurchaseNotice } from '@components/subscription/PendingPurchaseNotice';
import { VehicleTabScreen } from '@components/vehicles/VehicleTabScreen';

export default function SettingsRoute() {
  return (
    <VehicleTabScreen title="Settings">
      <PlanCard />
      <PendingPurchaseNotice />
      <PlanSection />
      <GarageSection />
      <ReportsSection />
      <PreferencesSection />
      <DataSection />
      <AboutSection />
    </VehicleTabScreen>
  );
}
