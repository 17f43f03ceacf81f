import { screen } from '@testing-library/react-native';
import { buildZone } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/userActions';

async function openArchivedZones(activeZones = []) {
  await renderApp({ records: { zone: [buildZone({ status: 'archived' }), ...activeZones] } });
  await pressButton('Zones menu');
  await pressButton('Archived zones');
}

test('a restored zone returns to the zone list', async () => {
  await openArchivedZones();
  await pressButton('Restore North Block');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Record irrigation for North Block' })).toBeOnTheScreen();
});

test('restoring under a taken name suggests a free one', async () => {
  await openArchivedZones([buildZone({ name: 'north block' })]);
  await pressButton('Restore North Block');
  await pressButton('Rename and restore');
  expect(await screen.findByText('North Block (2) restored')).toBeOnTheScreen();
});

test('the new name is checked while typing', async () => {
  await openArchivedZones([buildZone(), buildZone({ name: 'Creek Flat' })]);
  await pressButton('Restore North Block');
  await enterText('Zone name', ' CREEK  flat');
  expect(await screen.findByText('Another zone has this name. Choose a different one.')).toBeOnTheScreen();
});

test("an archived zone's detail offers no recording", async () => {
  await openArchivedZones();
  await pressButton(/^North Block, /);
  await screen.findByText(/^This zone is archived/);
  expect(screen.queryByRole('button', { name: 'Record irrigation' })).toBeNull();
});
