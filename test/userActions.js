import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

/** Presses the control once it is on screen and enabled. A text `label` omits the description of a ListRow. */
export async function pressControl(role, label) {
  const name = typeof label === 'string' ? new RegExp(`^${RegExp.escape(label)}(, |$)`) : label;
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  await userEvent.press(screen.getByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);

export const openTab = (name) => pressControl('tab', name);

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sets the DateTimeField `label` to `localIso`, a date or date-time in the farm's time zone. */
export async function pickDateTime(label, localIso) {
  await pressButton(new RegExp(`^${label}: `));
  await enterText('Date picker', localIso);
}

/** Presses a button twice with no render between the presses. */
export async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
}
