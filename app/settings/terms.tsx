import { ProseScreen } from '@components/ui/screen/ProseScreen';
import { getTerms } from '@constants/legal/terms';
import { useServices } from '@context/RuntimeContext';

export default function TermsRoute() {
  const { storeName } = useServices().billing;
  return <ProseScreen title="Terms of use" {...getTerms(storeName)} />;
}
