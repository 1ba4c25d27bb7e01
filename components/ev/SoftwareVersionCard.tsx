import { Card } from '@components/ui/Card';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { useToday } from '@hooks/useClock';
import type { SoftwareUpdate } from '@lib/domain/records/evLogs';
import { formatAge, formatFullDate } from '@lib/format/formatDate';
import { joinDetails } from '@lib/format/joinDetails';

interface SoftwareVersionCardProps {
  label: string;
  update: SoftwareUpdate;
}

export function SoftwareVersionCard({
  label,
  update: { version, date },
}: SoftwareVersionCardProps) {
  const today = useToday();
  return (
    <Card>
      <HeadlineFigure
        label={label}
        value={version}
        detail={joinDetails(`Installed ${formatAge(date, today)}`, formatFullDate(date))}
      />
    </Card>
  );
}
