import { screen } from '@testing-library/react-native';
import { buildRecordingFarm } from '../buildRecordingFarm';
import { expectServerEvent, openEventEditor } from '../recordingActions';
import { renderApp } from '../renderApp';
import { enterText, pressButton, pressControl } from '../userActions';

test('acceptance 5: Event Editor offers a pump only once it is assigned to the zone', async () => {
  await renderApp({ records: { ...buildRecordingFarm(), zonePump: [] } });

  await openEventEditor();
  await screen.findByText('No pump is assigned to this zone yet.');
  expect(screen.queryByRole('radio', { name: /Pump A/ })).toBeNull();

  await pressButton('Assign pumps');
  await pressControl('checkbox', 'Pump A');
  await pressButton('Save');

  expect(await screen.findByRole('radio', { name: /Pump A/ })).toBeChecked();
});

test('acceptance 6: an event of 3 h has a volume of 300 m³ and a cost of 60', async () => {
  const app = await renderApp({ records: buildRecordingFarm() });

  await openEventEditor();
  await enterText('Duration', '3');
  expect(screen.getByLabelText('Volume: 300 m³')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cost: $60.00')).toBeOnTheScreen();
  await pressButton('Save event');

  await expectServerEvent(app, { durationH: 3, volumeM3: 300, volumeSource: 'calculated', cost: 6000 });
});

test('acceptance 7: a meter volume of 280 is saved with the source "meter"', async () => {
  const app = await renderApp({ records: buildRecordingFarm() });

  await openEventEditor();
  await enterText('Duration', '3');
  await pressButton(/^Meter reading/);
  await enterText('Meter volume', '280');
  await pressButton('Save event');

  await expectServerEvent(app, { volumeM3: 280, volumeSource: 'meter' });
});
