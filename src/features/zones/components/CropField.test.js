import { screen } from '@testing-library/react-native';
import { buildZone } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/userActions';

beforeEach(async () => {
  const zones = [buildZone({ crop: 'Sugarcane' }), buildZone({ name: 'Creek Flat', crop: 'Lucerne' })];
  await renderApp({ records: { zone: zones }, isTablet: true });
  await pressButton('New zone');
  await enterText('Crop', 'sug');
});

test('only the crops that match the typed text are suggested', async () => {
  await screen.findByRole('button', { name: 'Sugarcane' });
  expect(screen.queryByRole('button', { name: 'Lucerne' })).toBeNull();
});

test('pressing a suggestion fills the field', async () => {
  await pressButton('Sugarcane');
  expect(screen.getByLabelText('Crop')).toHaveDisplayValue('Sugarcane');
});
