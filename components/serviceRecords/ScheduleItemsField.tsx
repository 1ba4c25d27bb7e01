import { useFormikContext } from 'formik';

import { Chip, ChipGroup } from '@components/ui/Chip';
import { SectionHeader } from '@components/ui/SectionHeader';
import type { ScheduleItem } from '@lib/domain/records/maintenance';
import { listSelectedCodes, type ServiceFormValues } from '@lib/forms/serviceForm';

interface ScheduleItemsFieldProps {
  items: readonly ScheduleItem[];
}

export function ScheduleItemsField({ items }: ScheduleItemsFieldProps) {
  const { values, setFieldValue } = useFormikContext<ServiceFormValues>();
  const selectedCodes = listSelectedCodes(values, items);
  if (items.length === 0) return null;

  function toggleCode(code: string) {
    const choices = { ...values.scheduleChoices, [code]: !selectedCodes.includes(code) };
    void setFieldValue('scheduleChoices', choices);
  }

  return (
    <>
      <SectionHeader title="Mark as done" />
      <ChipGroup>
        {items.map(({ code, title }) => (
          <Chip
            key={code}
            label={title}
            isSelected={selectedCodes.includes(code)}
            onPress={() => toggleCode(code)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
