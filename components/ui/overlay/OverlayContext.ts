import { createContext, type ReactNode, use } from 'react';

import type { ChoiceRequest } from './ChoiceSheet';
import type { ConfirmRequest } from './ConfirmSheet';
import type { ToastRequest } from './Toast';

export type SheetRenderer = (close: () => void) => ReactNode;

export interface Overlays {
  /** Opens what `render` returns above any open sheet, and returns the function that closes it. */
  openSheet: (render: SheetRenderer) => () => void;
  /** Opens a sheet that closes when it calls `onAnswer`, and resolves to that answer. */
  requestAnswer: <Answer>(
    render: (onAnswer: (answer: Answer) => void) => ReactNode,
  ) => Promise<Answer>;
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
