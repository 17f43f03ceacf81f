import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { CAMERA } from './mapFixtures';
import { pressButton } from './userActions';

export const getMap = () => screen.getAllByTestId('map').at(-1);

export const getEditedPolygon = () => getMap().props.polygons.find(({ id }) => id === 'edited');

export async function openNewZone(camera = CAMERA) {
  await pressButton('New zone');
  await screen.findByRole('radio', { name: 'Trace' });
  await fireEvent(getMap(), 'cameraIdle', camera);
}

export async function openZoneForEditing(zoneName) {
  await pressButton(new RegExp(`^${zoneName},`));
  await pressButton(/^Edit/);
  await screen.findByRole('radio', { name: 'Trace' });
}

export async function tapMap(coordinates) {
  for (const coordinate of coordinates) {
    await fireEvent(getMap(), 'press', coordinate);
  }
}

/** Drags a handle by `[x, y]` dp. Returns `moveTo(offset)` and `release()`, which continue the gesture. */
export async function startHandleDrag(handleKey, offset) {
  const pan = createGestureController(`${handleKey}-pan`);
  const toEvent = ([x, y]) => ({ absoluteX: 500 + x, absoluteY: 500 + y });
  await act(() => pan.begin(toEvent([0, 0])));
  await act(() => pan.activate(toEvent(offset)));
  return { moveTo: (nextOffset) => act(() => pan.update(toEvent(nextOffset))), release: () => act(() => pan.end()) };
}

export async function dragHandle(handleKey, offset) {
  const drag = await startHandleDrag(handleKey, offset);
  await drag.release();
}

/** Activates a handle's "tap" or "long-press" gesture. Returns `release()`. */
export async function touchHandle(handleKey, gestureName) {
  const gesture = createGestureController(`${handleKey}-${gestureName}`);
  await act(() => gesture.begin());
  await act(() => gesture.activate());
  return { release: () => act(() => gesture.end()) };
}
