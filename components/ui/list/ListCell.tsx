import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
}

/**
 * A layout event can arrive after a search or a delete has shortened the list. FlashList then
 * throws on the cell's old index (Shopify/flash-list#2291), so only a mounted cell forwards it.
 */
export function ListCell({ ref, style, onLayout, children }: ListCellProps) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}
