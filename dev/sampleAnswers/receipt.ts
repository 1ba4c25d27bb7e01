import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import type { ExtractReceiptResponse } from '@contracts/extractReceipt';

/** An extraction request names no vehicle, so these services suit every powertrain. */
export function createSampleReceipt(): ExtractReceiptResponse {
  return {
    shop: 'Sample Tire & Auto',
    // Two days back is in the past in every time zone.
    date: format(subDays(Date.now(), 2), 'yyyy-MM-dd'),
    odometer: null,
    lineItems: [
      { description: 'Tire rotation', category: 'tires', amountCents: 2900 },
      { description: 'Cabin air filter', category: 'filters', amountCents: 5100 },
      { description: 'Coupon', category: 'other', amountCents: -1000 },
      { description: 'Sales tax', category: 'other', amountCents: 560 },
    ],
    totalCents: 7560,
  };
}
