import { AppText } from '../AppText';
import { Badge } from '../Badge';
import type { ChoiceOption } from '../choice';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';

export interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  options: readonly (ChoiceOption<Value> & { detail?: string; isDestructive?: boolean })[];
  selectedValue?: Value;
}

interface ChoiceSheetProps<Value> extends ChoiceRequest<Value> {
  onAnswer: (value: Value | null) => void;
}

export function ChoiceSheet<Value extends string | number>({
  title,
  message,
  options,
  selectedValue,
  onAnswer,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={() => onAnswer(null)}>
      {message ? <AppText tone="supporting">{message}</AppText> : null}
      <RowGroup>
        {options.map(({ value, label, ...rowProps }) => (
          <ListRow
            key={value}
            {...rowProps}
            title={label}
            trailing={
              value === selectedValue ? <Badge label="Selected" icon="check" tone="accent" /> : null
            }
            onPress={() => onAnswer(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
