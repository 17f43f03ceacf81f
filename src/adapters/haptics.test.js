import { notificationAsync, selectionAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test('notifySuccess requests the success pattern', async () => {
  await haptics.notifySuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('notifySelection requests the selection pattern', async () => {
  await haptics.notifySelection();
  expect(selectionAsync).toHaveBeenCalled();
});

test.each([
  ['notifySuccess', notificationAsync],
  ['notifySelection', selectionAsync],
])('%s resolves when the native call rejects', async (methodName, nativeFunction) => {
  nativeFunction.mockRejectedValueOnce(new Error('No vibrator service.'));
  await expect(haptics[methodName]()).resolves.toBeUndefined();
});
