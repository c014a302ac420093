import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls `emit` and flushes the state updates and promises that it causes. */
export async function emitEvent(emit) {
  await act(async () => {
    await emit();
  });
}

/** Presses the last button with the accessible `name`, which is the dialog's if one is open. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await emitEvent(() => {
    fireEvent.press(buttons.at(-1));
  });
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await emitEvent(() => fireEvent.changeText(input, text));
}

export async function emitForegroundEvent() {
  for (const [, listener] of [...AppState.addEventListener.mock.calls]) {
    await emitEvent(() => listener('active'));
  }
}
