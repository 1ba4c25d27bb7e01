import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@context/AppearanceContext';

import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children }: RowGroupProps) {
  const { border } = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divider, { borderColor: border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
});
