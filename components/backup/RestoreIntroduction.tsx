import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Footnote } from '@components/ui/Footnote';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { spacing } from '@constants/theme';

export function RestoreIntroduction() {
  return (
    <>
      <View style={styles.heading}>
        <IconTile icon="tray-arrow-down" size="large" />
        <AppText role="heading" variant="cardTitle" align="center">
          Bring your records back
        </AppText>
        <AppText tone="supporting" align="center">
          The file can come from any phone.
        </AppText>
      </View>
      <RowGroup>
        <ListRow
          icon="folder-zip-outline"
          title="1. Choose the file"
          detail="A ZIP backup, or a JSON export without photos"
        />
        <ListRow
          icon="text-box-search-outline"
          title="2. See what it holds"
          detail="Nothing changes until you confirm"
        />
        <ListRow
          icon="swap-horizontal"
          title="3. Restore"
          detail="It replaces what is on this phone"
        />
      </RowGroup>
      <Footnote icon="information-outline">
        AI access and Pro are not in the file. To get Pro back, restore your purchase in Settings.
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
