import { AppText } from '@components/ui/AppText';
import { Footnote } from '@components/ui/Footnote';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';

export function RestoreIntroduction() {
  return (
    <>
      <AppText tone="supporting">
        Bring back your vehicles and records from a file that Milewright made on any phone. You see
        what it holds before anything changes.
      </AppText>
      <SectionHeader title="Either file works" />
      <RowGroup>
        <ListRow icon="folder-zip-outline" title="Backup (ZIP)" detail="Records and photos" />
        <ListRow icon="code-json" title="Export (JSON)" detail="Records without photos" />
      </RowGroup>
      <Footnote icon="information-outline">
        AI access and Pro are not in the file. To get Pro back, restore your purchase in Settings.
      </Footnote>
    </>
  );
}
