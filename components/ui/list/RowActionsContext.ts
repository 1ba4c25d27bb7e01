import { createContext } from 'react';
import type { AccessibilityProps } from 'react-native';

export type RowActions = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

/** Screen readers offer only the actions of the focused element, which is the ListRow inside. */
export const RowActionsContext = createContext<RowActions | null>(null);
