import { renderHook, screen } from '@testing-library/react-native';

import { advanceTime, press, triggerEvent } from '../../../tests/support/interactions';
import { UiProviders } from '../UiProviders';
import { useOverlays } from './OverlayContext';

const QUESTION = { title: 'Delete?', message: 'This is permanent.', confirmLabel: 'Delete' };

function renderOverlays() {
  jest.useFakeTimers();
  const wrapper = ({ children }) => <UiProviders appearance="light">{children}</UiProviders>;
  return renderHook(useOverlays, { wrapper }).result.current;
}

async function showUndoToast() {
  const { showToast } = renderOverlays();
  const onUndo = jest.fn();
  const onExpire = jest.fn();
  await triggerEvent(() =>
    showToast({ message: 'Deleted', action: { label: 'Undo', onPress: onUndo }, onExpire }),
  );
  return { showToast, onUndo, onExpire };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s resolves a confirmation to %s', async (label, expectedAnswer) => {
  const { confirm } = renderOverlays();
  const onAnswer = jest.fn();
  await triggerEvent(() => void confirm(QUESTION).then(onAnswer));
  await press(label);

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});

test('only the topmost sheet is exposed to screen readers', async () => {
  const { confirm } = renderOverlays();
  await triggerEvent(() => void confirm(QUESTION));
  await triggerEvent(() => void confirm({ ...QUESTION, title: 'Really?' }));

  expect(screen.queryByText('Delete?')).toBeNull();
  expect(screen.getByText('Really?')).toBeOnTheScreen();
});

test('a toast expires once after its timeout', async () => {
  const { onExpire } = await showUndoToast();
  await advanceTime(60_000);

  expect(onExpire).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a toast expires when another replaces it', async () => {
  const { showToast, onExpire } = await showUndoToast();
  await triggerEvent(() => showToast({ message: 'Saved' }));

  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('a toast whose action was pressed never expires', async () => {
  const { onUndo, onExpire } = await showUndoToast();
  await press('Undo');
  await advanceTime(60_000);

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(onExpire).not.toHaveBeenCalled();
});
