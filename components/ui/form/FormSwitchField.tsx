import { RowGroup } from '../RowGroup';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { useFormField } from './useFormField';

interface FormSwitchFieldProps extends Omit<SwitchRowProps, 'value' | 'onChange'> {
  name: string;
}

export function FormSwitchField({ name, ...rowProps }: FormSwitchFieldProps) {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <RowGroup>
      <SwitchRow {...rowProps} value={value} onChange={setValue} />
    </RowGroup>
  );
}
