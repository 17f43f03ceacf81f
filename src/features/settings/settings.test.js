import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';

const PASSWORD = 'correct horse';

async function openSettings() {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

async function submitPasswordChange(currentPassword) {
  await pressButton('Change password');
  await enterText('Current password', currentPassword);
  await enterText('New password', 'battery staple');
  await pressButton('Change password');
}

test('the language follows the device by default', async () => {
  await renderApp({ locale: { languageCode: 'es' } });
  expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('an unsupported device language falls back to English', async () => {
  await renderApp({ locale: { languageCode: 'sv' } });
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

test('a chosen language survives a restart', async () => {
  const app = await openSettings();
  await pressButton(/^Language/);
  await pressControl('radio', 'Español');
  await screen.findByRole('tab', { name: 'Ajustes' });
  await app.restart();
  expect(await screen.findByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

test("the device user's name is saved trimmed", async () => {
  await openSettings();
  await pressButton(/^Who is using this device/);
  await enterText('Name', ' Sam ');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Who is using this device: Sam' })).toBeOnTheScreen();
});

test('sign-out says that unsent work stays on the device', async () => {
  const { adapters } = await openSettings();
  await act(() => adapters.network.setOnline(false));
  await pressButton('Farm details');
  await pressButton('Save farm');
  await pressButton('Sign out');
  expect(await screen.findByText(/It stays on this device/)).toBeOnTheScreen();
});

test('a double tap on Sign out asks once', async () => {
  await openSettings();
  const button = await screen.findByRole('button', { name: 'Sign out' });
  await userEvent.press(button);
  await userEvent.press(button);
  await pressButton('Cancel');
  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('a password change names an expired session', async () => {
  const { api } = await openSettings();
  await act(() => api.revokeSessions());
  await submitPasswordChange(PASSWORD);
  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
});

test('a password change is confirmed', async () => {
  await openSettings();
  await submitPasswordChange(PASSWORD);
  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

test('a password change names a wrong current password', async () => {
  await openSettings();
  await submitPasswordChange('wrong horse');
  expect(await screen.findByText('That password is not right')).toBeOnTheScreen();
});

test('deleting the account returns to Sign in', async () => {
  await openSettings();
  await pressButton('Delete account');
  await enterText('Password', PASSWORD);
  await pressButton('Delete account');
  await pressButton('Delete everything');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
