import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useRecordRemoval } from '@components/records/useRecordRemoval';
import type { Action } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { FloatingButton } from '@components/ui/FloatingButton';
import { MonthList, type MonthListProps } from '@components/ui/list/MonthList';
import { ReadOnlyNotice } from '@components/vehicles/ReadOnlyNotice';
import type { IconName } from '@constants/icons';
import { useRecords } from '@hooks/useData';
import { useIsReadOnly } from '@hooks/usePlan';
import type { CollectionName, RecordOf } from '@lib/domain/records/collections';

interface EmptyText {
  icon: IconName;
  title: string;
  message: string;
  /** Comes before `addAction`. */
  preferredAction?: Action;
}

interface RecordListProps<Name extends CollectionName> extends Pick<
  MonthListProps<RecordOf<Name>>,
  'renderRow' | 'formatMonthTotal'
> {
  vehicleId: string;
  collection: Name;
  /** Capitalized. It names the record in the toast after a delete. */
  noun: string;
  /** The result of a search, shown in place of the whole collection. */
  matches?: readonly RecordOf<Name>[];
  /** Shown only once there is a record. */
  header?: ReactNode;
  empty: EmptyText;
  addAction: Action;
}

/** A list does not stretch its empty state, which would otherwise cling to the top. */
const EMPTY_STATE_HEIGHT_SHARE = 0.55;

const NO_MATCHES = (
  <EmptyState
    icon="magnify"
    tone="neutral"
    title="Nothing found"
    message="Check the spelling, or try fewer words."
  />
);

/** One segment of History: month groups, swipe to delete, the empty state and the add button. */
export function RecordList<Name extends CollectionName>({
  vehicleId,
  collection,
  noun,
  matches,
  header,
  empty: { preferredAction, ...emptyText },
  addAction,
  ...listProps
}: RecordListProps<Name>) {
  const records: readonly RecordOf<Name>[] = useRecords(vehicleId, collection);
  const isReadOnly = useIsReadOnly(vehicleId);
  const removeRecord = useRecordRemoval(collection, noun);
  const { height: windowHeight } = useWindowDimensions();
  const hasRecords = records.length > 0;
  const emptyActions = preferredAction
    ? { action: preferredAction, secondaryAction: addAction }
    : { action: addAction };

  return (
    <>
      <MonthList
        {...listProps}
        items={matches ?? records}
        onDelete={(record) => void removeRecord(record)}
        header={
          <>
            <ReadOnlyNotice vehicleId={vehicleId} />
            {hasRecords && header}
          </>
        }
        empty={
          hasRecords ? (
            NO_MATCHES
          ) : (
            <View style={{ minHeight: windowHeight * EMPTY_STATE_HEIGHT_SHARE }}>
              <EmptyState {...emptyText} {...(isReadOnly ? {} : emptyActions)} />
            </View>
          )
        }
      />
      {hasRecords && !isReadOnly && !matches && <FloatingButton {...addAction} />}
    </>
  );
}
