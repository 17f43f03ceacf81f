import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;
const FLING_PROJECTION_S = 0.15;
const SNAP_DURATION_MS = 220;

function findNearestPosition(offsetsByPosition, offset) {
  const getDistance = (position) => Math.abs(offsetsByPosition[position] - offset);
  return Object.keys(offsetsByPosition).sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Drags a bottom sheet and snaps it to one of `offsetsByPosition`: `{ raised, half, lowered }`, from the top in dp. */
export function useSheetDrag({ offsetsByPosition, position, onChangePosition }) {
  const targetOffset = offsetsByPosition[position];
  const [translateY] = useState(() => new Animated.Value(targetOffset));
  // `null` from a drag or an interrupted animation until the sheet comes to rest.
  const [settledOffset, setSettledOffset] = useState(targetOffset);
  const [isDragging, setIsDragging] = useState(false);
  const isSettled = settledOffset === targetOffset;

  useEffect(() => {
    if (isDragging || isSettled) {
      return undefined;
    }
    const animation = Animated.timing(translateY, {
      toValue: targetOffset,
      duration: SNAP_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start(({ finished }) => setSettledOffset(finished ? targetOffset : null));
    return () => animation.stop();
  }, [isDragging, isSettled, targetOffset, translateY]);

  const gesture = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate() {
      setIsDragging(true);
      setSettledOffset(null);
    },
    onUpdate({ translationY }) {
      const { raised, lowered } = offsetsByPosition;
      translateY.setValue(Math.min(Math.max(targetOffset + translationY, raised), lowered));
    },
    onDeactivate({ translationY, velocityY }) {
      const projectedOffset = targetOffset + translationY + velocityY * FLING_PROJECTION_S;
      onChangePosition(findNearestPosition(offsetsByPosition, projectedOffset));
      setIsDragging(false);
    },
  });

  return { gesture, translateY, isSettled, isDisplaced: settledOffset === null };
}
