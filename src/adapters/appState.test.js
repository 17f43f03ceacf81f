import { AppState } from 'react-native';
import { appState } from './appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the state "%s" as isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(state);
  expect(listener).toHaveBeenCalledWith(isForeground);
});

test('unsubscribing removes the native subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
