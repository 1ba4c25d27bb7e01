import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { EMPTY_LINE_ITEM } from '@lib/forms/serviceFormValues';

import { LineItemInputs } from './LineItemInputs';
import { useLineItems } from './useLineItems';

export function LineItemsField() {
  const { items, addItem, updateItem, removeItem, getItemError } = useLineItems();
  return (
    <>
      <SectionHeader title="Line items" />
      <RowGroup>
        {items.map((item, index) => (
          <LineItemInputs
            key={index}
            index={index}
            item={item}
            descriptionError={getItemError(index, 'description')}
            amountError={getItemError(index, 'amountCents')}
            // A blank row after the first can only be one that the user has just added.
            autoFocus={index > 0 && item.description === ''}
            onChange={updateItem}
            onRemove={removeItem}
          />
        ))}
        <Button
          label="Add item"
          icon="plus"
          variant="text"
          size="small"
          onPress={() => addItem(EMPTY_LINE_ITEM)}
        />
      </RowGroup>
    </>
  );
}
