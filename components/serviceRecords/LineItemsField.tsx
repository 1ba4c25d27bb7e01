import { useState } from 'react';

import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { EMPTY_LINE_ITEM } from '@lib/forms/serviceFormValues';

import { LineItemInputs } from './LineItemInputs';
import { useLineItems } from './useLineItems';

export function LineItemsField() {
  const { items, addItem, removeItem } = useLineItems();
  const [addedIndex, setAddedIndex] = useState<number>();

  function addEmptyItem() {
    setAddedIndex(items.length);
    addItem(EMPTY_LINE_ITEM);
  }

  return (
    <>
      <SectionHeader title="Line items" />
      <RowGroup>
        {items.map((_, index) => (
          <LineItemInputs
            key={index}
            index={index}
            autoFocus={index === addedIndex}
            onRemove={() => {
              setAddedIndex(undefined);
              removeItem(index);
            }}
          />
        ))}
        <Button label="Add item" icon="plus" variant="text" size="small" onPress={addEmptyItem} />
      </RowGroup>
    </>
  );
}
