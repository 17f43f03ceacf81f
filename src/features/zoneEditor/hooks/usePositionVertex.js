import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { createCoordinateTarget } from '../../../components/map/cameraTargets';

const SNAP_TOLERANCE_M = 3;

/** Adds a vertex at the device's position. `lastFix` is the `{ vertex, accuracyM }` of the latest one. */
export function usePositionVertex(map, placement) {
  const navigation = useNavigation();
  const [lastFix, setLastFix] = useState(null);

  async function addPositionVertex() {
    const position = await map.location.requestPosition();
    // A position can take seconds. By then the store may hold the shape of another zone's editor.
    if (!position || !navigation.isFocused()) {
      return;
    }
    const { accuracyM, ...coordinate } = position;
    setLastFix({ vertex: placement.addVertex(coordinate, SNAP_TOLERANCE_M), accuracyM });
    if (map.isZoomedOut || !map.projection.isVisible(map.projection.toPoint(coordinate))) {
      map.showTarget(createCoordinateTarget(coordinate));
    }
  }

  return { lastFix, addPositionVertex };
}
