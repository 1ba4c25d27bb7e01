import { useMemo } from 'react';

import type { ScheduleTitles } from '@lib/domain/serviceRecord';

import { useRecords } from './useData';

export function useScheduleTitles(vehicleId: string): ScheduleTitles {
  const items = useRecords(vehicleId, 'scheduleItems');
  return useMemo(() => new Map(items.map(({ code, title }) => [code, title])), [items]);
}
