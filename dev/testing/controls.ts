import { jest } from '@jest/globals';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';

/** Longer than every debounce delay and sheet transition. */
const SETTLE_STEP_MS = 350;

/** React renders when a step ends, so a debounce, its query and the result take one step each. */
const SETTLE_STEP_COUNT = 3;

export async function waitUntilSettled(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitUntilSettled();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilSettled();
}

export async function pressSheetButton(name: string): Promise<void> {
  fireEvent.press(within(screen.getByTestId('bottom-sheet')).getByRole('button', { name }));
  await waitUntilSettled();
}

/** Waits until the control is enabled. Unlike `pressControl`, it lets no delay elapse afterwards. */
export async function pressWhenEnabled(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
