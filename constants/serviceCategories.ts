import type { ServiceCategory } from '@contracts/extractReceipt';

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
