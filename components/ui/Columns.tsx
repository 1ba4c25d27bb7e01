import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@constants/theme';

import { useIsLargeText } from './useIsLargeText';

interface ColumnsProps {
  /** The relative width of each child; equal by default. */
  weights?: readonly number[];
  gap?: number;
  children: ReactNode;
}

/** Sets fields or buttons side by side, or one below the other when the text is large. */
export function Columns({ weights = [], gap = spacing.md, children }: ColumnsProps) {
  const isSideBySide = !useIsLargeText();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[{ gap }, isSideBySide && styles.row]}>
      {columns.map((column, index) => (
        <View key={column.key} style={isSideBySide && { flex: weights[index] ?? 1 }}>
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
