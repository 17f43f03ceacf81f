import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getPivotHandleCoordinates } from '../pivotGeometry';
import { dragEnded } from '../slice/boundaryEditorSlice';
import { selectDraggedHandleKey, selectLiveSelectedVertex, selectLiveShape } from '../slice/selectors';
import { getHandlePosition, HandleDot } from './HandleDot';

/** Draws the dragged handle where it would land, which differs from the finger's position while it is snapped. */
export function DragCursor({ projection, placement }) {
  const dispatch = useDispatch();
  const handleKey = useSelector(selectDraggedHandleKey);
  const { pivot } = useSelector(selectLiveShape);
  const vertex = useSelector(selectLiveSelectedVertex);

  // A camera change or a rotation can unmount the dragged handle, whose gesture then never ends.
  useEffect(() => () => dispatch(dragEnded({ isCanceled: false })), [dispatch, projection]);

  const coordinate = handleKey && (pivot ? getPivotHandleCoordinates(pivot)[handleKey] : vertex);
  if (!coordinate) {
    return null;
  }
  return (
    <View style={[getHandlePosition(projection.toPoint(coordinate)), styles.cursor]}>
      <HandleDot variant="dragged" isSnapped={Boolean(placement.findSnappedZone(coordinate))} />
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { pointerEvents: 'none' },
});
