import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { usePalette } from '@context/AppearanceContext';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { type RowActions, RowActionsContext } from './RowActionsContext';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

const ACTION_WIDTH = 112;

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const { card, fill } = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  const rowActions: RowActions = {
    accessibilityActions: [{ name: 'delete', label: 'Delete' }],
    onAccessibilityAction: onDelete,
  };

  function deleteRow() {
    // The list recycles this view for another row, and a failed delete keeps this one.
    swipeable.current?.reset();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      onSwipeableOpen={deleteRow}
      childrenContainerStyle={{ backgroundColor: card }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: fill.danger }]}>
          <Icon name="trash-can-outline" size={22} tone="onFill" />
          <AppText variant="badge" tone="onFill">
            Delete
          </AppText>
        </View>
      )}
    >
      <RowActionsContext value={rowActions}>{children}</RowActionsContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
