import { useFormikContext } from 'formik';
import { useCallback } from 'react';

import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { MAX_LINE_ITEM_COUNT } from '@contracts/extractReceipt';
import {
  LINE_ITEM_LIMIT_MESSAGE,
  type LineItemValues,
  type ServiceFormValues,
} from '@lib/forms/serviceForm';

/** `updateItem` and `removeItem` are stable, for the memoized rows. */
export function useLineItems() {
  const { showToast } = useOverlays();
  const { values, setValues, getFieldMeta } = useFormikContext<ServiceFormValues>();
  const items = values.lineItems;

  const updateItem = useCallback(
    (changedIndex: number, changes: Partial<LineItemValues>) =>
      void setValues((current) => ({
        ...current,
        lineItems: current.lineItems.map((item, index) =>
          index === changedIndex ? { ...item, ...changes } : item,
        ),
      })),
    [setValues],
  );
  const removeItem = useCallback(
    (removedIndex: number) =>
      void setValues((current) => ({
        ...current,
        lineItems: current.lineItems.filter((_, index) => index !== removedIndex),
      })),
    [setValues],
  );

  function addItem(item: LineItemValues) {
    if (items.length < MAX_LINE_ITEM_COUNT)
      void setValues({ ...values, lineItems: [...items, item] });
    else showToast({ message: LINE_ITEM_LIMIT_MESSAGE, isError: true });
  }

  function getItemError(index: number, name: keyof LineItemValues) {
    return getFieldMeta(`lineItems.${index}.${name}`).error;
  }

  return { items, addItem, updateItem, removeItem, getItemError };
}
