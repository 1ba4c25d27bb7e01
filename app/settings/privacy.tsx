import { router } from 'expo-router';

import { Button } from '@components/ui/Button';
import { ProseScreen } from '@components/ui/screen/ProseScreen';
import { getPrivacyNotice } from '@constants/legal/privacyNotice';
import { useServices } from '@context/RuntimeContext';

export default function PrivacyRoute() {
  const { providerName } = useServices().aiClient;
  return (
    <ProseScreen title="Privacy notice" {...getPrivacyNotice(providerName)}>
      <Button
        label="See what is sent"
        variant="tinted"
        onPress={() => router.push('/settings/ai-access')}
      />
    </ProseScreen>
  );
}
