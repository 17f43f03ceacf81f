import { screen } from '@testing-library/react-native';
import { buildZone } from '../builders';
import { buildScreenRectangle } from '../mapFixtures';
import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';
import { getMap, openNewZone, tapMap } from '../zoneEditorActions';

test('acceptance 1: a traced zone appears on the map and in the list with its area', async () => {
  const { boundary } = buildZone();
  await renderApp();
  await openNewZone();

  await tapMap(boundary);
  await pressButton('Next');
  await enterText('Name', 'North Block');
  await pressButton('Save zone');

  expect(await screen.findByRole('button', { name: /^North Block/ })).toHaveTextContent(/10\.00 ha/);
  expect(getMap().props.polygons).toMatchObject([{ boundary }]);
});

test('acceptance 2: a name that differs only in case is refused', async () => {
  const { adapters } = await renderApp({ records: { zone: [buildZone()] }, isTablet: true });
  await openNewZone();

  await tapMap(buildScreenRectangle(100, 100, 200));
  await enterText('Name', 'north block');
  await pressButton('Save zone');

  expect(await screen.findByText('You already have a zone called North Block. Choose another name.')).toBeVisible();
  expect(adapters.haptics.notifySuccess).not.toHaveBeenCalled();
});

test('acceptance 3: a bow-tie disables Save with the reason', async () => {
  const [northWest, northEast, southEast, southWest] = buildZone().boundary;
  await renderApp({ isTablet: true });
  await openNewZone();

  await tapMap([northWest, northEast, southWest, southEast]);

  expect(screen.getByText('Boundary crosses itself')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save zone' })).toBeDisabled();
});
