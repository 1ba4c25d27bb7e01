import upperFirst from 'lodash/upperFirst';

import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { useToday } from '@hooks/useClock';
import { useData } from '@hooks/useData';
import { formatAge, formatFullDate } from '@lib/format/formatDate';

export function LastBackupFigure() {
  const today = useToday();
  const date = useData((state) => state.settings.lastBackupDate);
  return (
    <HeadlineFigure
      label="Last backup"
      value={date ? upperFirst(formatAge(date, today)) : 'Never'}
      detail={date ? formatFullDate(date) : 'This phone holds the only copy of your records.'}
    />
  );
}
