import { useState } from 'react';

import { PrivacyStep } from '@components/onboarding/PrivacyStep';
import { WelcomeStep } from '@components/onboarding/WelcomeStep';

export default function OnboardingRoute() {
  const [isWelcomed, setIsWelcomed] = useState(false);
  return isWelcomed ? (
    <PrivacyStep onBack={() => setIsWelcomed(false)} />
  ) : (
    <WelcomeStep onContinue={() => setIsWelcomed(true)} />
  );
}
