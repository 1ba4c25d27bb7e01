import { ProseScreen } from '@components/ui/screen/ProseScreen';
import { DISCLAIMER } from '@constants/legal/disclaimer';

export default function DisclaimerScreen() {
  return <ProseScreen title="Disclaimer" {...DISCLAIMER} />;
}
