import { fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { UserFacingError } from '@lib/errors';
import { amountField, requireField } from '@lib/forms/fieldSchemas';

import { fillField, press, triggerEvent } from '../../../tests/support/interactions';
import { UiProviders } from '../UiProviders';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

const costSchema = z.object({ cost: requireField(amountField, 'Enter the cost.') });

function renderForm(
  onSubmit = jest.fn(async (): Promise<unknown> => undefined),
  schema: z.ZodType = costSchema,
) {
  jest.useFakeTimers();
  const onClose = jest.fn();
  render(
    <UiProviders appearance="light">
      <FormSheet
        title="Cost"
        submitLabel="Save"
        initialValues={{ cost: '' }}
        {...{ schema, onSubmit, onClose }}
      >
        <FormTextField name="cost" label="Amount" />
      </FormSheet>
    </UiProviders>,
  );
  return { onSubmit, onClose };
}

async function submitAmount(text: string) {
  await fillField('Amount', text);
  await press('Save');
}

test('a valid form submits the parsed values and closes', async () => {
  const { onSubmit, onClose } = renderForm();
  await submitAmount('15,65');

  expect(onSubmit).toHaveBeenCalledWith({ cost: 1565 }, { cost: '15,65' });
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an invalid field shows its error and is not submitted', async () => {
  const { onSubmit } = renderForm();
  await press('Save');

  expect(screen.getByText('Enter the cost.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('an error clears as soon as the field is valid', async () => {
  renderForm();
  await press('Save');
  await fillField('Amount', '5');

  expect(screen.queryByText('Enter the cost.')).toBeNull();
});

test('an error that belongs to no field shows above the button', async () => {
  const { onSubmit } = renderForm(
    undefined,
    costSchema.refine(() => false, 'Choose an interval.'),
  );
  await submitAmount('5');

  expect(screen.getByText('Choose an interval.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a double tap submits once', async () => {
  const { onSubmit } = renderForm();
  await fillField('Amount', '5');
  const button = screen.getByLabelText('Save');
  await triggerEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test.each([
  [new UserFacingError('This vehicle is read-only.'), 'This vehicle is read-only.'],
  [new Error('SQLITE_FULL'), /^Couldn't save/],
])('%s keeps the form open with a message', async (error, expectedMessage) => {
  const { onClose } = renderForm(jest.fn().mockRejectedValue(error));
  await submitAmount('5');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  expect(onClose).not.toHaveBeenCalled();
});

test('a declined submit keeps the form open and ready', async () => {
  const { onClose } = renderForm(jest.fn().mockResolvedValue(false));
  await submitAmount('5');

  expect(screen.getByLabelText('Save')).toBeEnabled();
  expect(onClose).not.toHaveBeenCalled();
});

test('an unchanged form closes without a question', async () => {
  const { onClose } = renderForm();
  await press('Close');

  expect(onClose).toHaveBeenCalled();
});

test('an edited form stays open when the user keeps editing', async () => {
  const { onClose } = renderForm();
  await fillField('Amount', '5');
  await press('Close');
  await press('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
});
