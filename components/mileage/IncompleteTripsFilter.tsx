import { Chip, ChipGroup } from '@components/ui/Chip';
import { formatCount } from '@lib/format/formatNumber';

interface IncompleteTripsFilterProps {
  count: number;
  isActive: boolean;
  onChange: (isActive: boolean) => void;
}

export function IncompleteTripsFilter({ count, isActive, onChange }: IncompleteTripsFilterProps) {
  if (count === 0) return null;
  return (
    <ChipGroup>
      <Chip
        icon="alert-outline"
        label={`${formatCount(count, 'trip needs', 'trips need')} details`}
        isSelected={isActive}
        onPress={() => onChange(!isActive)}
      />
    </ChipGroup>
  );
}
