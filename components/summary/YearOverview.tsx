import { Card } from '@components/ui/Card';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { StatRow } from '@components/ui/StatRow';
import { YearPicker } from '@components/ui/YearPicker';
import { VehicleSwitcher } from '@components/vehicles/VehicleSwitcher';
import type { YearFigures } from '@lib/domain/annualSummary/yearFigures';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatCents, formatNumber } from '@lib/format/formatNumber';
import { describeDistancePeriod } from '@lib/format/summaryText';

interface YearOverviewProps {
  vehicle: Vehicle;
  figures: YearFigures;
  years: readonly number[];
  onYearChange: (year: number) => void;
}

const UNKNOWN_VALUE = '—';

export function YearOverview({ vehicle, figures, years, onYearChange }: YearOverviewProps) {
  const { year, unit, yearDistance, spentCents, serviceCount, diagnosisCount } = figures;
  return (
    <Card>
      <HeadlineFigure
        label={<YearPicker year={year} years={years} onChange={onYearChange} suffix="in review" />}
        action={<VehicleSwitcher vehicle={vehicle} />}
        value={yearDistance ? formatNumber(yearDistance.distance) : UNKNOWN_VALUE}
        unit={unit}
        detail={
          yearDistance
            ? `Driven ${describeDistancePeriod(yearDistance)}`
            : 'Too few odometer readings to tell the distance'
        }
      />
      <StatRow
        stats={[
          { label: 'Spent', value: spentCents === null ? UNKNOWN_VALUE : formatCents(spentCents) },
          { label: serviceCount === 1 ? 'Service' : 'Services', value: formatNumber(serviceCount) },
          {
            label: diagnosisCount === 1 ? 'Diagnosis' : 'Diagnoses',
            value: formatNumber(diagnosisCount),
          },
        ]}
      />
    </Card>
  );
}
