import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Footnote } from '@components/ui/Footnote';
import { useToday } from '@hooks/useClock';
import { canGenerateSummary } from '@lib/domain/annualSummary/summaryYears';
import type { AnnualSummary } from '@lib/domain/records/aiResults';
import { formatFullDate } from '@lib/format/formatDate';

interface NarrativeCardProps {
  summary: AnnualSummary;
  /** True when the figures differ from those that the narrative was written from. */
  isOutdated: boolean;
  /** Omit when no request can be made. */
  onRegenerate?: () => void;
}

export function NarrativeCard({ summary, isOutdated, onRegenerate }: NarrativeCardProps) {
  const canRegenerateToday = canGenerateSummary(summary, useToday());
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        Your {summary.year} in words
      </AppText>
      <AppText selectable>{summary.narrative}</AppText>
      <Footnote icon="creation">
        Written by AI on {formatFullDate(summary.date)}.
        {isOutdated && ' Your records have changed since.'}
      </Footnote>
      {onRegenerate && (
        <Button
          label={canRegenerateToday ? 'Regenerate' : 'Regenerate tomorrow'}
          icon="refresh"
          variant="tinted"
          size="medium"
          isDisabled={!canRegenerateToday}
          onPress={onRegenerate}
        />
      )}
    </Card>
  );
}
