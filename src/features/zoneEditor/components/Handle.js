import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { useHandleGestures } from '../hooks/useHandleGestures';
import { selectDraggedHandleKey } from '../slice/selectors';
import { getHandlePosition, HandleDot } from './HandleDot';

/** A draggable touch target above the map. It stays at `point` during its drag, while DragCursor follows the finger. */
export function Handle({ label, variant, isSnapped, ...gestureProps }) {
  const { handleKey, point, onPress } = gestureProps;
  const draggedHandleKey = useSelector(selectDraggedHandleKey);
  const isDragged = draggedHandleKey === handleKey;
  const isOtherDragged = draggedHandleKey !== null && !isDragged;
  const { gesture, isHeld } = useHandleGestures({ ...gestureProps, isEnabled: !isOtherDragged });
  const isHidden = isDragged || (isOtherDragged && variant === 'midpoint');

  return (
    <View style={getHandlePosition(point)}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={label}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onPress}
        >
          <View style={isHidden && styles.hidden}>
            <HandleDot variant={isHeld ? 'deleting' : variant} isSnapped={isSnapped} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
