import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { playHaptic } from '@components/ui/haptics';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { goBack } from '@components/ui/screen/goBack';
import { useIsPro } from '@hooks/usePlan';

/** `next` can come from a link outside the app, so only these values are followed. */
const NEXT_ROUTES = ['/vehicles/add', '/summary'] as const;

/** Takes the user on to what they were doing as soon as Pro starts, whatever started it. */
export function usePaywallExit() {
  const { next } = useLocalSearchParams();
  const { showToast } = useOverlays();
  const isPro = useIsPro();
  const [wasProAtOpen] = useState(isPro);
  const nextRoute = NEXT_ROUTES.find((route) => route === next);

  const leavePaywall = useCallback(() => {
    if (nextRoute) router.replace(nextRoute);
    else goBack();
  }, [nextRoute]);

  useFocusEffect(
    useCallback(() => {
      if (!isPro || wasProAtOpen) return;
      playHaptic('success');
      showToast({ message: 'Welcome to Milewright Pro' });
      leavePaywall();
    }, [isPro, wasProAtOpen, showToast, leavePaywall]),
  );

  return { isAlreadyPro: isPro && wasProAtOpen, leavePaywall };
}
