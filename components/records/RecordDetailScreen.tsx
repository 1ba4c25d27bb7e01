import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@components/ui/Button';
import { goBack } from '@components/ui/screen/goBack';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { spacing } from '@constants/theme';
import { useIsReadOnly } from '@hooks/usePlan';
import type { CollectionName, RecordOf } from '@lib/domain/records/collections';

import { useRecordRemoval } from './useRecordRemoval';

interface RecordDetailScreenProps<Name extends CollectionName> {
  /** Capitalized, such as "Trip". It names the record in the delete button and the toast. */
  noun: string;
  title?: string;
  collection: Name;
  record: RecordOf<Name>;
  editHref: Href;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every record's detail screen: Edit unless read-only, and Delete with Undo. */
export function RecordDetailScreen<Name extends CollectionName>({
  noun,
  title = noun,
  collection,
  record,
  editHref,
  footer,
  children,
}: RecordDetailScreenProps<Name>) {
  const isReadOnly = useIsReadOnly(record.vehicleId);
  const removeRecord = useRecordRemoval(collection, noun);
  const [isRemoving, setIsRemoving] = useState(false);
  const editAction = { label: 'Edit', onPress: () => router.push(editHref) };

  async function removeAndLeave() {
    setIsRemoving(true);
    if (await removeRecord(record)) goBack();
    else setIsRemoving(false);
  }

  return (
    <StackScreen title={title} headerAction={isReadOnly ? undefined : editAction} footer={footer}>
      {children}
      <Button
        label={`Delete ${noun.toLowerCase()}`}
        icon="trash-can-outline"
        variant="dangerTinted"
        size="medium"
        isBusy={isRemoving}
        onPress={() => void removeAndLeave()}
        style={styles.deleteButton}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: spacing.sm } });
