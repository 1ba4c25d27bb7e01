import { createContext, type ReactNode, use } from 'react';

import type { ChoiceRequest } from './ChoiceSheet';
import type { ConfirmRequest } from './ConfirmSheet';
import type { ToastRequest } from './Toast';

export type SheetRenderer = (close: () => void) => ReactNode;

export interface Overlays {
  /** `render` returns a Sheet or a FormSheet. It opens above any sheet that is already open. */
  openSheet: (render: SheetRenderer) => void;
  /** Resolves to false when the user cancels or dismisses the sheet. */
  confirm: (request: ConfirmRequest) => Promise<boolean>;
  /** Resolves to null when the user dismisses the sheet. */
  choose: <Value extends string | number>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  showToast: (request: ToastRequest) => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays was called outside OverlayHost');
  return overlays;
}
