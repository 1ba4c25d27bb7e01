import { useState } from 'react';

import { EmptyState } from '@components/ui/EmptyState';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { SearchField } from '@components/ui/SearchField';
import { GuideDisclaimer } from '@components/warningLights/GuideDisclaimer';
import { LightGrid } from '@components/warningLights/LightGrid';
import { PowertrainFilter } from '@components/warningLights/PowertrainFilter';
import { LAMP_COLORS } from '@constants/warningLights/warningLight';
import type { Powertrain } from '@contracts/common';
import { useActiveVehicle } from '@hooks/useData';
import { searchWarningLights } from '@lib/domain/warningLightGuide';

export default function WarningLightsRoute() {
  const vehicle = useActiveVehicle();
  const [powertrain, setPowertrain] = useState<Powertrain>(vehicle?.powertrain ?? 'gas');
  const [query, setQuery] = useState('');
  const lights = searchWarningLights(powertrain, query);

  return (
    <StackScreen title="Warning lights">
      <SearchField label="Search by name, shape or color" value={query} onChangeText={setQuery} />
      <PowertrainFilter powertrain={powertrain} onChange={setPowertrain} />
      {LAMP_COLORS.map((color) => (
        <LightGrid
          key={color}
          color={color}
          lights={lights.filter((light) => light.color === color)}
        />
      ))}
      {lights.length === 0 && (
        <EmptyState
          icon="magnify"
          title="No light matches"
          message="Try its shape, like “triangle”. If the light is red and you can't find it, pull over and check your owner's manual."
          action={{ label: 'Show all lights', onPress: () => setQuery('') }}
        />
      )}
      <GuideDisclaimer />
    </StackScreen>
  );
}
