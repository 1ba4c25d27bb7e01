import { Notice } from '@components/ui/Notice';

export function GuideDisclaimer() {
  return (
    <Notice message="A general guide, not a substitute for a licensed mechanic. Symbols vary, so your owner's manual comes first." />
  );
}
