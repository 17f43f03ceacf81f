import { waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { openTab, pickDateTime, pressButton } from './userActions';

/** Renders the app with renderApp's `options` and opens the Reports tab. */
export async function openReports(options) {
  const app = await renderApp(options);
  await openTab('Reports');
  return app;
}

export async function selectDates(firstDay, lastDay) {
  await pressButton(/^This season/);
  await pickDateTime('From', firstDay);
  await pickDateTime('To', lastDay);
}

/** Returns the argument of the first call of `shareMock`, a method of the fake sharing adapter. */
export async function waitForSharedFile(shareMock) {
  await waitFor(() => expect(shareMock).toHaveBeenCalled());
  return shareMock.mock.calls[0][0];
}
