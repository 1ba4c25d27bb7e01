import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Footnote } from '@components/ui/Footnote';

interface NarrativeOfferProps {
  year: number;
  onGenerate: () => void;
}

export function NarrativeOffer({ year, onGenerate }: NarrativeOfferProps) {
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        Your {year} in words
      </AppText>
      <AppText tone="supporting">
        Get a short write-up of what stood out and what to plan for.
      </AppText>
      <Button label="Generate" icon="creation" onPress={onGenerate} />
      <Footnote icon="lock-outline">
        Sends the AI only these totals and your vehicle&apos;s make, model, year and powertrain.
      </Footnote>
    </Card>
  );
}
