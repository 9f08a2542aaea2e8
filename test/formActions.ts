import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { flushUpdates } from './timers';

/** Presses a control, and resolves once the requests that it starts have been answered. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the whole text in one change. */
export function fillField(label: string, text: string): Promise<void> {
  return flushUpdates(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
