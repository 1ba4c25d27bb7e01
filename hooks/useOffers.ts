import { useEffect, useState } from 'react';

import { useServices } from '@context/RuntimeContext';
import type { Offer } from '@lib/services/Billing';

export type OffersState =
  { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; offers: Offer[] };

/** Asks the store on every mount, because its prices must not be cached. */
export function useOffers(): { offersState: OffersState; reloadOffers: () => void } {
  const { billing } = useServices();
  const [offersState, setOffersState] = useState<OffersState>({ status: 'loading' });
  const isLoading = offersState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getOffers().then(
      (offers) => setOffersState({ status: 'ready', offers }),
      () => setOffersState({ status: 'unavailable' }),
    );
  }, [billing, isLoading]);

  return { offersState, reloadOffers: () => setOffersState({ status: 'loading' }) };
}
