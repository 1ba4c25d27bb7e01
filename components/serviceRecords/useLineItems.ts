import { useFormField } from '@components/ui/form/useFormField';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { MAX_LINE_ITEM_COUNT } from '@contracts/extractReceipt';
import { LINE_ITEM_LIMIT_MESSAGE, type LineItemValues } from '@lib/forms/serviceForm';

export function useLineItems() {
  const { showToast } = useOverlays();
  const { value: items, setValue } = useFormField<LineItemValues[]>('lineItems');

  function addItem(item: LineItemValues) {
    if (items.length < MAX_LINE_ITEM_COUNT) setValue([...items, item]);
    else showToast({ message: LINE_ITEM_LIMIT_MESSAGE, isError: true });
  }

  function removeItem(removedIndex: number) {
    setValue(items.filter((_, index) => index !== removedIndex));
  }

  return { items, addItem, removeItem };
}
