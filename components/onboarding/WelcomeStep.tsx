import { Button } from '@components/ui/Button';
import { Footnote } from '@components/ui/Footnote';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { Screen } from '@components/ui/screen/Screen';

import { WelcomeHero } from './WelcomeHero';

export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  return (
    <Screen
      footer={
        <>
          <Footnote icon="information-outline">
            Milewright is an aid to understanding and record-keeping, not a substitute for a
            licensed mechanic.
          </Footnote>
          <Button label="I understand, continue" onPress={onContinue} />
        </>
      }
    >
      <WelcomeHero />
      <RowGroup>
        <ListRow
          icon="calendar-check-outline"
          title="Know what is due"
          detail="A schedule for your powertrain"
        />
        <ListRow icon="camera-outline" title="Photograph a worry" detail="Learn how urgent it is" />
        <ListRow
          icon="receipt-text-outline"
          title="Keep every record"
          detail="Receipts, charging and tax miles"
        />
      </RowGroup>
    </Screen>
  );
}
