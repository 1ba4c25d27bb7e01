import { Stack } from 'expo-router';

import { BackgroundEffects } from '@components/launch/BackgroundEffects';
import { useStackScreenOptions } from '@components/ui/screen/useStackScreenOptions';
import { useData } from '@hooks/useData';
import { needsOnboarding } from '@stores/dataState';

export { CrashScreen as ErrorBoundary } from '@components/ui/screen/CrashScreen';

export default function RootLayout() {
  const isOnboarding = useData(needsOnboarding);
  return (
    <>
      <Stack screenOptions={useStackScreenOptions()}>
        <Stack.Protected guard={!isOnboarding}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Protected guard={isOnboarding}>
          <Stack.Screen name="onboarding" options={{ headerShown: false }} />
        </Stack.Protected>
      </Stack>
      <BackgroundEffects />
    </>
  );
}
