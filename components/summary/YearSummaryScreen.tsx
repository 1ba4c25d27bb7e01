import { router } from 'expo-router';
import { Share } from 'react-native';

import { SpendingChart } from '@components/serviceRecords/SpendingChart';
import { Card } from '@components/ui/Card';
import { EmptyState } from '@components/ui/EmptyState';
import { LoadingState } from '@components/ui/LoadingState';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { SectionHeader } from '@components/ui/SectionHeader';
import { useActionRunner } from '@components/ui/useActionRunner';
import { isYearEmpty } from '@lib/domain/annualSummary/yearFigures';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatSummaryText } from '@lib/format/summaryText';

import { ExpectedServices } from './ExpectedServices';
import { NarrativeSection } from './NarrativeSection';
import { SummaryPickers } from './SummaryPickers';
import { ThemeList } from './ThemeList';
import { useYearSummary } from './useYearSummary';
import { YearOverview } from './YearOverview';

const TITLE = 'Annual summary';

export function YearSummaryScreen({ vehicle }: { vehicle: Vehicle }) {
  const runAction = useActionRunner();
  const { years, setYear, figures, outlook, summary } = useYearSummary(vehicle);
  if (!figures) {
    return (
      <StackScreen title={TITLE}>
        <LoadingState label="Adding up the year" />
      </StackScreen>
    );
  }

  const pickers = (
    <SummaryPickers vehicle={vehicle} year={figures.year} years={years} onYearChange={setYear} />
  );
  if (isYearEmpty(figures) && !summary) {
    return (
      <StackScreen title={TITLE}>
        {pickers}
        <EmptyState
          icon="calendar-blank-outline"
          title={`Nothing to sum up for ${figures.year}`}
          message="A summary needs a service, a diagnosis or two odometer readings."
          action={{ label: 'Add a service', onPress: () => router.push('/service-records/add') }}
        />
      </StackScreen>
    );
  }

  const shareSummary = () =>
    runAction(
      Share.share({ message: formatSummaryText({ vehicle, figures, outlook, summary }) }),
      "Couldn't share. Try again.",
    );

  return (
    <StackScreen
      title={TITLE}
      headerAction={{ label: 'Share', icon: 'export-variant', onPress: () => void shareSummary() }}
    >
      {pickers}
      <YearOverview vehicle={vehicle} figures={figures} />
      <NarrativeSection vehicle={vehicle} figures={figures} summary={summary} />
      {figures.spending.length > 0 && (
        <>
          <SectionHeader title="Spending" />
          <Card>
            <SpendingChart spending={figures.spending} />
          </Card>
        </>
      )}
      <ThemeList themeCounts={figures.themeCounts} />
      {outlook && <ExpectedServices outlook={outlook} />}
    </StackScreen>
  );
}
