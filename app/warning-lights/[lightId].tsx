import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@components/records/MissingRecordScreen';
import { Footnote } from '@components/ui/Footnote';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { AdviceCard } from '@components/warningLights/AdviceCard';
import { GuideDisclaimer } from '@components/warningLights/GuideDisclaimer';
import { LightHeading } from '@components/warningLights/LightHeading';
import { findWarningLight, listAdvice } from '@lib/domain/warningLightGuide';

export default function WarningLightRoute() {
  const { lightId } = useLocalSearchParams<{ lightId: string }>();
  const light = findWarningLight(lightId);
  if (!light) return <MissingRecordScreen />;

  return (
    <StackScreen title="Warning light">
      <LightHeading light={light} />
      {listAdvice(light).map(({ pattern, advice }) => (
        <AdviceCard key={pattern} pattern={pattern} advice={advice} />
      ))}
      <GuideDisclaimer />
      <Footnote>
        Most lights come on for a few seconds at startup. That is only a self-test.
      </Footnote>
    </StackScreen>
  );
}
