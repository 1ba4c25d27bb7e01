import { router } from 'expo-router';

import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { useIsPro } from '@hooks/usePlan';

export function ToolsSection() {
  const isPro = useIsPro();
  return (
    <>
      <SectionHeader title="More" />
      <RowGroup>
        <ListRow
          icon="car-light-alert"
          title="Warning light guide"
          detail="Works without a signal"
          onPress={() => router.push('/warning-lights')}
        />
        {isPro && (
          <ListRow
            icon="chart-box-outline"
            title="Your year in review"
            detail="Spending, recurring problems, what comes next"
            onPress={() => router.push('/summary')}
          />
        )}
      </RowGroup>
    </>
  );
}
