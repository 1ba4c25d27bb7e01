import { Badge } from '@components/ui/Badge';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { THEME_ICONS } from '@constants/diagnoses';
import { THEME_LABELS } from '@constants/themeLabels';
import type { ThemeCount } from '@lib/domain/annualSummary/yearFigures';
import { formatCount } from '@lib/format/formatNumber';

export function ThemeList({ themeCounts }: { themeCounts: readonly ThemeCount[] }) {
  if (themeCounts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Diagnosis themes" />
      <RowGroup>
        {themeCounts.map(({ theme, diagnosisCount }) => {
          const isRecurring = diagnosisCount > 1;
          return (
            <ListRow
              key={theme}
              icon={THEME_ICONS[theme]}
              tone={isRecurring ? 'accent' : 'neutral'}
              title={THEME_LABELS[theme]}
              detail={formatCount(diagnosisCount, 'diagnosis', 'diagnoses')}
              trailing={isRecurring && <Badge label="Recurring" tone="accent" />}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
