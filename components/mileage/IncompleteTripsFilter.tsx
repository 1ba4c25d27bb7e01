import { Notice } from '@components/ui/Notice';
import { formatCount } from '@lib/format/formatNumber';

interface IncompleteTripsFilterProps {
  count: number;
  isActive: boolean;
  onChange: (isActive: boolean) => void;
}

export function IncompleteTripsFilter({ count, isActive, onChange }: IncompleteTripsFilterProps) {
  if (count === 0) return null;
  const showLabel = count === 1 ? 'Show it' : 'Show them';
  return (
    <Notice
      tone="warning"
      message={`${formatCount(count, 'trip needs', 'trips need')} a purpose or destination.`}
      action={{
        label: isActive ? 'Show all trips' : showLabel,
        onPress: () => onChange(!isActive),
      }}
    />
  );
}
