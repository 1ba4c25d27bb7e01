import { useFormField } from '@components/ui/form/useFormField';
import { RowGroup } from '@components/ui/RowGroup';
import { SwitchRow } from '@components/ui/SwitchRow';

export function TripKindSwitches() {
  const business = useFormField<boolean>('isBusiness');
  const commute = useFormField<boolean>('isCommute');
  return (
    <RowGroup>
      <SwitchRow
        title="Business trip"
        detail="Counts toward your deduction"
        value={business.value}
        onChange={business.setValue}
      />
      {!business.value && (
        <SwitchRow
          title="Commute"
          detail="Between home and your regular workplace"
          value={commute.value}
          onChange={commute.setValue}
        />
      )}
    </RowGroup>
  );
}
