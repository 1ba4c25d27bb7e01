import { useOverlays } from '@components/ui/overlay/OverlayContext';

import { RateSheet } from './RateSheet';

/** Returns a function that opens the form for a year's own rate. */
export function useRateSheet() {
  const { openSheet } = useOverlays();
  return (year: number) => openSheet((close) => <RateSheet year={year} onClose={close} />);
}
