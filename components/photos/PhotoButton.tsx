import type { Action } from '@components/ui/Button';
import { IconButton } from '@components/ui/IconButton';
import { usePalette } from '@context/AppearanceContext';

/** An icon button that stays visible above any photo. */
export function PhotoButton(action: Required<Action>) {
  const { fill } = usePalette();
  return <IconButton {...action} tone="onFill" style={{ backgroundColor: fill.overPhoto }} />;
}
