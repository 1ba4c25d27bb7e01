import { ProseScreen } from '@components/ui/screen/ProseScreen';
import { DISCLAIMER } from '@constants/legal/disclaimer';

export default function DisclaimerRoute() {
  return <ProseScreen title="Disclaimer" {...DISCLAIMER} />;
}
