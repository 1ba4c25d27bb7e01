import type { IconName } from './icons';

export const CHARGING_LOCATIONS = {
  home: { label: 'Home', title: 'Home', icon: 'home-lightning-bolt-outline' },
  work: { label: 'Work', title: 'Work', icon: 'office-building-outline' },
  public: { label: 'Public', title: 'Public charger', icon: 'ev-station' },
  fast: { label: 'Fast', title: 'Fast charger', icon: 'lightning-bolt' },
} satisfies Record<string, { label: string; title: string; icon: IconName }>;
