import { addDays } from 'date-fns/addDays';

import type { StorePurchase } from '@lib/services/Billing';
import type { Services } from '@lib/services/Services';

import { createFakePurchaseId } from '../fakes/purchaseId';
import { type ScenarioName, SCENARIOS } from './scenarios';
import { writeSeed } from './seed';

/** Also gives a subscriber a purchase, without which the emulated server would not grant Pro. */
export function loadScenario(services: Services, scenario: ScenarioName): Promise<void> {
  const { proDaysLeft } = SCENARIOS[scenario];
  if (proDaysLeft === null || proDaysLeft < 0) return writeSeed(services, { scenario });

  const purchaseId = createFakePurchaseId('annual', addDays(Date.now(), proDaysLeft).getTime());
  const confirmedPurchase: StorePurchase = { store: 'apple', purchaseId };
  return writeSeed(services, { scenario, subscription: { confirmedPurchase } });
}
