import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { calculateAreaHa, calculatePerimeterM } from '../../../domain/geometry/area';
import { validateShape } from '../../../domain/validation/shape';
import { selectCommittedShape, selectIsDragging, selectLiveShape } from '../slice/selectors';

// The geodesic area of 500 vertices takes longer than a frame.
const DRAG_SAMPLE_INTERVAL_MS = 100;

function measureShape({ boundary, holes }) {
  const errors = validateShape({ boundary, holes });
  const validHoles = holes.filter((_, index) => index !== errors.holes?.holeIndex);
  return {
    areaHa: errors.boundary?.code === 'selfIntersection' ? null : Math.max(calculateAreaHa(boundary, validHoles), 0),
    perimeterM: calculatePerimeterM(boundary),
    vertexCount: boundary.length,
    holeCount: validHoles.length,
  };
}

/** Measures the edited shape, at intervals during a drag. `areaHa` is null while the boundary crosses itself. */
export function useShapeMeasurements() {
  const store = useStore();
  const committedShape = useSelector(selectCommittedShape);
  const isDragging = useSelector(selectIsDragging);
  const [sampledShape, setSampledShape] = useState(null);

  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    const intervalId = setInterval(() => setSampledShape(selectLiveShape(store.getState())), DRAG_SAMPLE_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      setSampledShape(null);
    };
  }, [isDragging, store]);

  const shape = (isDragging && sampledShape) || committedShape;
  return useMemo(() => measureShape(shape), [shape]);
}
