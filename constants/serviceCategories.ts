import type { ServiceCategory } from '@contracts/extractReceipt';

import type { IconName } from './icons';

export const SERVICE_CATEGORY_LABELS: Record<ServiceCategory, string> = {
  oil: 'Oil',
  tires: 'Tires',
  brakes: 'Brakes',
  battery: 'Battery',
  fluids: 'Fluids',
  filters: 'Filters',
  inspection: 'Inspection',
  repair: 'Repair',
  other: 'Other',
};

export const SERVICE_CATEGORY_ICONS: Record<ServiceCategory, IconName> = {
  oil: 'oil',
  tires: 'tire',
  brakes: 'disc',
  battery: 'car-battery',
  fluids: 'water-outline',
  filters: 'air-filter',
  inspection: 'clipboard-check-outline',
  repair: 'wrench-outline',
  other: 'receipt-text-outline',
};
