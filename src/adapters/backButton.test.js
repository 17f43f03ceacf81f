import { BackHandler } from 'react-native';
import { backButton } from './backButton';

const remove = jest.fn();
const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

const pressBackButton = () => addEventListener.mock.lastCall[1]();

test('calls the listener on a press', () => {
  const listener = jest.fn();
  backButton.intercept(listener);
  pressBackButton();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the press as handled, which prevents navigation', () => {
  backButton.intercept(jest.fn());
  expect(pressBackButton()).toBe(true);
});

test('unsubscribing removes the native subscription', () => {
  const unsubscribe = backButton.intercept(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
