import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

/** Runs the timers that fall due, and everything that they and pending promises start. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action` as an event from outside the screens, and waits for the app to react. */
export async function triggerEvent(action: () => unknown) {
  await act(async () => {
    await action();
  });
  await advanceTime(0);
}

/** Presses the one control with this accessibility label or, failing that, this text. */
export async function press(name: string | RegExp) {
  const element = await waitFor(() => screen.queryByLabelText(name) ?? screen.getByText(name));
  await triggerEvent(() => fireEvent.press(element));
}

/** Replaces the text of a field. A date field takes `YYYY-MM-DD`. */
export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await triggerEvent(() => fireEvent.changeText(field, text));
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}

export async function setSwitch(name: string | RegExp, value: boolean) {
  const element = await screen.findByLabelText(name);
  await triggerEvent(() => fireEvent(element, 'valueChange', value));
}

export function navigateTo(url: Href) {
  return triggerEvent(() => router.navigate(url));
}

/** Does what the header's back button and the back gesture do. */
export function navigateBack() {
  return triggerEvent(() => router.back());
}

export function bringToForeground() {
  return triggerEvent(() => DeviceEventEmitter.emit('AppState.change', 'active'));
}

/** Has no effect under the iOS preset. */
export function pressAndroidBack() {
  return triggerEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
