import { ListRow } from '@components/ui/ListRow';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { RowGroup } from '@components/ui/RowGroup';
import { POWERTRAIN_ICONS, POWERTRAIN_LABELS } from '@constants/powertrains';
import { type Powertrain, POWERTRAINS } from '@contracts/common';

interface PowertrainFilterProps {
  powertrain: Powertrain;
  onChange: (powertrain: Powertrain) => void;
}

/** Lets the guide serve a rental or a friend's car too. */
export function PowertrainFilter({ powertrain, onChange }: PowertrainFilterProps) {
  const { choose } = useOverlays();

  async function choosePowertrain() {
    const chosenPowertrain = await choose({
      title: 'Show the lights for',
      options: POWERTRAINS.map((value) => ({
        value,
        label: POWERTRAIN_LABELS[value],
        icon: POWERTRAIN_ICONS[value],
      })),
      selectedValue: powertrain,
    });
    if (chosenPowertrain) onChange(chosenPowertrain);
  }

  return (
    <RowGroup>
      <ListRow
        icon={POWERTRAIN_ICONS[powertrain]}
        title={`${POWERTRAIN_LABELS[powertrain]} vehicles`}
        detail="Driving something else?"
        onPress={() => void choosePowertrain()}
      />
    </RowGroup>
  );
}
