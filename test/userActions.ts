import { act, fireEvent, screen } from '@testing-library/react-native';

/** Lets pending SQLite work, fake requests and their renders finish. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setTimeout(() => setTimeout(resolve))));
}

/** Presses the first control with this role and accessible name. */
export async function pressControl(role: string, name: string | RegExp) {
  const [control] = await screen.findAllByRole(role, { name });
  fireEvent.press(control);
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
