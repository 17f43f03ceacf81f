import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../i18n/createI18n';
import { CrashBoundary } from './CrashBoundary';

function ThrowingComponent() {
  throw new Error('North Block at -19.6');
}

async function renderCrash() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { recordError: jest.fn() };
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <CrashBoundary crashReporter={crashReporter}>
        <ThrowingComponent />
      </CrashBoundary>
    </I18nextProvider>,
  );
  return crashReporter;
}

test('a render error shows a retry button', async () => {
  await renderCrash();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a render error is reported without farm data', async () => {
  const { recordError } = await renderCrash();
  const [{ message, stack }] = recordError.mock.lastCall;
  expect(message + stack).not.toMatch(/North Block|19\.6/);
});
