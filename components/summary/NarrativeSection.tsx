import isEqual from 'lodash/isEqual';

import { AiFailureNotice } from '@components/ai/AiFailureNotice';
import { AiProgress } from '@components/ai/AiProgress';
import { ConsentPrompt } from '@components/ai/ConsentPrompt';
import { Notice } from '@components/ui/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { useHasAiConsent } from '@hooks/usePlan';
import type { AiFailure } from '@lib/domain/aiFailure';
import {
  isYearEmpty,
  toAnnualTotals,
  type YearFigures,
} from '@lib/domain/annualSummary/yearFigures';
import type { AnnualSummary } from '@lib/domain/records/aiResults';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { generateSummary } from '@stores/summaryActions';

import { NarrativeCard } from './NarrativeCard';
import { NarrativeOffer } from './NarrativeOffer';
import { useSummaryRequest } from './useSummaryRequest';

interface NarrativeSectionProps {
  vehicle: Vehicle;
  figures: YearFigures;
  summary: AnnualSummary | undefined;
}

function FailureNotice({ failure }: { failure: AiFailure }) {
  if (failure !== 'notSaved') return <AiFailureNotice failure={failure} />;
  return (
    <Notice
      isAlert
      tone="accent"
      title="Couldn't save the summary"
      message="Free up some space on your phone, then try again."
    />
  );
}

export function NarrativeSection({ vehicle, figures, summary }: NarrativeSectionProps) {
  const runtime = useRuntime();
  const hasConsent = useHasAiConsent();
  const request = useSummaryRequest({ vehicleId: vehicle.id, year: figures.year });
  const onGenerate = () => void generateSummary(runtime, vehicle, figures);
  const isRunning = request?.status === 'running';
  const canRequest = hasConsent && !isRunning && !isYearEmpty(figures);

  return (
    <>
      {summary && (
        <NarrativeCard
          summary={summary}
          isOutdated={!isEqual(summary.totals, toAnnualTotals(figures))}
          onRegenerate={canRequest ? onGenerate : undefined}
        />
      )}
      {isRunning && (
        <AiProgress
          title={`Writing up ${figures.year}`}
          subject="the totals"
          step={request.step}
          onCancel={request.cancel}
        />
      )}
      {request?.status === 'failed' && <FailureNotice failure={request.failure} />}
      {!hasConsent && (
        <ConsentPrompt purpose={summary ? 'regenerate this summary' : 'get a written summary'} />
      )}
      {canRequest && !summary && <NarrativeOffer year={figures.year} onGenerate={onGenerate} />}
    </>
  );
}
