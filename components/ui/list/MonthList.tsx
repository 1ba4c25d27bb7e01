import { FlashList } from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, PAGE_INSET, radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { type CalendarDate, getMonthKey, getToday } from '@lib/domain/calendarDate';
import { formatMonth } from '@lib/format/formatDate';

import { FLOATING_BUTTON_CLEARANCE } from '../FloatingButton';
import { SectionHeader } from '../SectionHeader';
import { ListCell } from './ListCell';
import { SwipeToDelete } from './SwipeToDelete';

interface DatedItem {
  id: string;
  date: CalendarDate;
}

export interface MonthListProps<Item> {
  /** In display order, newest first. */
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  formatMonthTotal?: (monthItems: Item[]) => string;
  /** Omit for a list that is read-only. */
  onDelete?: (item: Item) => void;
  canDelete?: (item: Item) => boolean;
  header?: ReactNode;
  empty?: ReactElement;
}

type Entry<Item> =
  | { type: 'month'; key: string; monthItems: Item[] }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function createEntries<Item extends DatedItem>(items: readonly Item[]): Entry<Item>[] {
  const itemsByMonth = groupBy(items, (item) => getMonthKey(item.date));
  return Object.entries(itemsByMonth).flatMap(([monthKey, monthItems]): Entry<Item>[] => [
    { type: 'month', key: monthKey, monthItems },
    ...monthItems.map((item, index): Entry<Item> => ({
      type: 'row',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === monthItems.length - 1,
    })),
  ]);
}

export function MonthList<Item extends DatedItem>({
  items,
  renderRow,
  formatMonthTotal,
  onDelete,
  canDelete = () => true,
  header,
  empty,
}: MonthListProps<Item>) {
  const { card, border } = usePalette();
  const entries = useMemo(() => createEntries(items), [items]);
  const today = getToday();

  function renderEntry({ item: entry }: { item: Entry<Item> }) {
    if (entry.type === 'month') {
      return (
        <View style={styles.month}>
          <SectionHeader
            title={formatMonth(entry.key, today)}
            detail={formatMonthTotal?.(entry.monthItems)}
          />
        </View>
      );
    }
    const { item, isFirst, isLast } = entry;
    return (
      <View
        style={[
          styles.row,
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
          { backgroundColor: card, borderColor: border },
        ]}
      >
        {onDelete && canDelete(item) ? (
          <SwipeToDelete onDelete={() => onDelete(item)}>{renderRow(item)}</SwipeToDelete>
        ) : (
          renderRow(item)
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      // A record added at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_INSET,
    paddingTop: spacing.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: { gap: CARD_GAP },
  month: { paddingVertical: CARD_GAP },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
