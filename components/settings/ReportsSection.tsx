import { Badge } from '@components/ui/Badge';
import { useActiveVehicle } from '@hooks/useData';
import { useIsPro } from '@hooks/usePlan';

import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

/** These pages are about the active vehicle, so the section needs one. */
export function ReportsSection() {
  const isPro = useIsPro();
  if (!useActiveVehicle()) return null;

  return (
    <SettingsSection title="Reports and guides">
      <LinkRow
        href={isPro ? '/summary' : '/paywall?next=/summary'}
        icon="chart-box-outline"
        title="Annual summary"
        detail="Your year in review"
        trailing={isPro ? undefined : <Badge label="Pro" tone="accent" />}
      />
      <LinkRow
        href="/service-report"
        icon="file-document-outline"
        title="Service history report"
        detail="A PDF for a buyer or a shop"
      />
      <LinkRow
        href="/warning-lights"
        icon="engine-outline"
        title="Warning lights"
        detail="What each one means"
      />
    </SettingsSection>
  );
}
