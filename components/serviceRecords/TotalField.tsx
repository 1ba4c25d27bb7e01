import { useFormikContext } from 'formik';

import { FormTextField } from '@components/ui/form/FormTextField';
import { Notice } from '@components/ui/Notice';
import {
  createBalancingLineItem,
  findTotalMismatch,
  type TotalMismatch,
} from '@lib/domain/serviceRecord';
import { sumLineItemCents } from '@lib/domain/spending';
import { formatAmountInput, formatCents } from '@lib/format/formatNumber';
import { readDraftCost, type ServiceFormValues } from '@lib/forms/serviceForm';
import { toLineItemValues } from '@lib/forms/serviceFormValues';

import { useLineItems } from './useLineItems';

interface MismatchNoticeProps {
  mismatch: TotalMismatch;
}

function MismatchNotice({ mismatch }: MismatchNoticeProps) {
  const { addItem } = useLineItems();
  const { lineItemCents, totalCents, differenceCents } = mismatch;
  const isBelowTotal = differenceCents > 0;
  const difference = `${formatCents(Math.abs(differenceCents))} ${isBelowTotal ? 'less' : 'more'}`;
  return (
    <Notice
      tone="warning"
      icon="scale-unbalanced"
      message={`Items add up to ${formatCents(lineItemCents)}, ${difference} than the ${formatCents(totalCents)} total.`}
      action={{
        label: isBelowTotal ? 'Add it as tax and fees' : 'Add it as a discount',
        onPress: () => addItem(toLineItemValues(createBalancingLineItem(mismatch))),
      }}
    />
  );
}

export function TotalField() {
  const { values } = useFormikContext<ServiceFormValues>();
  const cost = readDraftCost(values);
  const mismatch = findTotalMismatch(cost);
  const lineItemCents = sumLineItemCents(cost.lineItems);
  const followsItems = values.totalCents === '' && lineItemCents !== null;

  return (
    <>
      <FormTextField
        name="totalCents"
        label="Total"
        keypad="decimal"
        prefix="$"
        placeholder={formatAmountInput(lineItemCents)}
        hint={followsItems ? 'The sum of the items, unless you enter another total.' : undefined}
        isEmphasized
        isLast
      />
      {mismatch && <MismatchNotice mismatch={mismatch} />}
    </>
  );
}
