import { AiConsentRow } from '@components/settings/AiConsentRow';
import { SentFieldsCard } from '@components/settings/SentFieldsCard';
import { AppText } from '@components/ui/AppText';
import { Footnote } from '@components/ui/Footnote';
import { RowGroup } from '@components/ui/RowGroup';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { SectionHeader } from '@components/ui/SectionHeader';
import { SENT_FIELDS } from '@constants/sentFields';
import { useServices } from '@context/RuntimeContext';

export default function AiAccessRoute() {
  const { providerName } = useServices().aiClient;
  return (
    <StackScreen title="AI access">
      <RowGroup>
        <AiConsentRow />
      </RowGroup>
      <AppText tone="supporting">
        Diagnoses, receipt scans and annual summaries go through our server to {providerName}, and
        only when you ask for one. Everything else works with this off.
      </AppText>
      <SectionHeader title="What is sent" />
      {SENT_FIELDS.map((fields) => (
        <SentFieldsCard key={fields.feature} {...fields} />
      ))}
      <Footnote icon="shield-check-outline">
        Our server also gets your consent and a random ID for this installation, and doesn’t keep
        your photos, notes or answers. Location tags are removed from photos. {providerName} may
        keep requests for a time under its own policy.
      </Footnote>
    </StackScreen>
  );
}
