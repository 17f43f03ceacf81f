import { act, screen } from '@testing-library/react-native';
import { buildFarm } from '../../../test/builders';
import { renderSignedOutApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

const CREDENTIALS = { email: 'pat@example.com', password: 'correct horse' };

async function renderWithAccount() {
  const app = await renderSignedOutApp();
  app.api.createAccount({ ...CREDENTIALS, records: { farm: [buildFarm()] } });
  return app;
}

async function submitCredentials(buttonName, overrides) {
  const { email, password } = { ...CREDENTIALS, ...overrides };
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton(buttonName);
}

async function submitPasswordReset(getCode) {
  await enterText('E-mail', CREDENTIALS.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await enterText('New password', 'battery staple');
  await enterText('Code from the e-mail', getCode());
  await pressButton('Set new password');
}

describe('Sign in', () => {
  test('opens the farm of an account that has one', async () => {
    await renderWithAccount();
    await submitCredentials('Sign in');
    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('shows wrong credentials inline', async () => {
    await renderWithAccount();
    await submitCredentials('Sign in', { password: 'wrong horse' });
    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  test('names a missing connection', async () => {
    const { adapters } = await renderWithAccount();
    await act(() => adapters.network.setOnline(false));
    await submitCredentials('Sign in');
    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  test('refuses a malformed address', async () => {
    await renderWithAccount();
    await submitCredentials('Sign in', { email: 'pat@example' });
    expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  });

  test('offers a retry instead of Farm Setup when the first pull fails', async () => {
    const { api } = await renderWithAccount();
    api.dropRequests('/sync/pull');
    await submitCredentials('Sign in');
    expect(await screen.findByText('Your farm could not be downloaded')).toBeOnTheScreen();
  });
});

describe('Sign up', () => {
  test('leads to Farm Setup', async () => {
    await renderSignedOutApp();
    await pressButton('Sign up');
    await submitCredentials('Create account');
    expect(await screen.findByRole('heading', { name: 'Set up your farm' })).toBeOnTheScreen();
  });

  test('names an address that already has an account', async () => {
    await renderWithAccount();
    await pressButton('Sign up');
    await submitCredentials('Create account');
    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  test('returns to Sign in with the typed address', async () => {
    await renderSignedOutApp();
    await pressButton('Sign up');
    await enterText('E-mail', CREDENTIALS.email);
    await pressButton('Sign in');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(CREDENTIALS.email);
  });
});

describe('Password reset', () => {
  test('signs in with the e-mailed code, typed with spaces', async () => {
    const { api } = await renderWithAccount();
    await submitPasswordReset(() => api.getResetCode().replace(/\d{4}/g, '$& '));
    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('names a wrong code', async () => {
    await renderWithAccount();
    await submitPasswordReset(() => '00000000');
    expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
  });
});
