import type { ReactNode } from 'react';

import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
