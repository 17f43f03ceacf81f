import { useRef, useState } from 'react';
import {
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useStore } from 'react-redux';
import { useAdapters } from '../../../hooks/useAdapters';
import { dragEnded, dragStarted } from '../slice/boundaryEditorSlice';
import { selectDraggedHandleKey } from '../slice/selectors';

const MIN_DRAG_DISTANCE = 8;
const LONG_PRESS_DURATION_MS = 500;

/**
 * Recognizes a handle's tap, drag and long press. `onLongPress` is called on release, and only if no drag followed, so
 * that a finger that rests before it drags deletes nothing. `onDrag` receives `point` moved as far as the finger has.
 */
export function useHandleGestures({ handleKey, point, isEnabled, onPress, onLongPress, onDragStart, onDrag }) {
  const { dispatch, getState } = useStore();
  const { haptics } = useAdapters();
  const [isHeld, setIsHeld] = useState(false);
  const touchOffset = useRef({ x: 0, y: 0 });
  const hasDragged = useRef(false);

  function reportDrag({ absoluteX, absoluteY }) {
    // A camera change ends the drag before the gesture does.
    if (selectDraggedHandleKey(getState()) === handleKey) {
      onDrag({ x: absoluteX - touchOffset.current.x, y: absoluteY - touchOffset.current.y });
    }
  }

  const pan = usePanGesture({
    testID: `${handleKey}-pan`,
    enabled: isEnabled,
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    onBegin({ absoluteX, absoluteY }) {
      touchOffset.current = { x: absoluteX - point.x, y: absoluteY - point.y };
      hasDragged.current = false;
    },
    onActivate(event) {
      hasDragged.current = true;
      dispatch(dragStarted(handleKey));
      onDragStart?.();
      reportDrag(event);
    },
    onUpdate: reportDrag,
    onDeactivate: ({ canceled }) => dispatch(dragEnded({ isCanceled: canceled })),
  });

  const longPress = useLongPressGesture({
    testID: `${handleKey}-long-press`,
    enabled: isEnabled && Boolean(onLongPress),
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: MIN_DRAG_DISTANCE,
    onActivate() {
      haptics.notifySelection();
      setIsHeld(true);
    },
    onDeactivate({ canceled }) {
      setIsHeld(false);
      if (!canceled && !hasDragged.current) {
        onLongPress();
      }
    },
  });

  const tap = useTapGesture({
    testID: `${handleKey}-tap`,
    enabled: isEnabled && Boolean(onPress),
    maxDuration: LONG_PRESS_DURATION_MS,
    maxDistance: MIN_DRAG_DISTANCE,
    onActivate() {
      if (!hasDragged.current) {
        onPress();
      }
    },
  });

  return { gesture: useSimultaneousGestures(pan, useExclusiveGestures(longPress, tap)), isHeld };
}
