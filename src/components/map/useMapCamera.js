import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { createProjection } from '../../domain/mapProjection';

const ZOOM_TOLERANCE = 0.01;

/**
 * Tracks the camera of a MapView. `camera` and `projection` change only when a movement ends, so that nothing renders
 * during one. Meanwhile `overlayStyle` shifts projected content with a pan, and hides it during a zoom.
 */
export function useMapCamera({ initialTarget, padding: { top = 0, right = 0, bottom = 0, left = 0 } = {} }) {
  const mapRef = useRef(null);
  const [earlyTarget, setEarlyTarget] = useState(null);
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(null);
  const [offset] = useState(() => new Animated.ValueXY());
  const [opacity] = useState(() => new Animated.Value(1));

  const frame = useMemo(
    () => size && { ...size, padding: { top, right, bottom, left } },
    [size, top, right, bottom, left],
  );
  if (frame && !camera) {
    setCamera((earlyTarget ?? initialTarget)(frame));
  }
  const projection = useMemo(() => camera && createProjection(camera, frame), [camera, frame]);

  useLayoutEffect(() => {
    offset.setValue({ x: 0, y: 0 });
    opacity.setValue(1);
  }, [camera, offset, opacity]);

  function onLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function onCameraMove(movingCamera) {
    const idlePoint = projection.toPoint(camera.center);
    const movingPoint = projection.toPoint(movingCamera.center);
    offset.setValue({ x: idlePoint.x - movingPoint.x, y: idlePoint.y - movingPoint.y });
    opacity.setValue(Math.abs(movingCamera.zoom - camera.zoom) < ZOOM_TOLERANCE ? 1 : 0);
  }

  function showTarget(target) {
    if (camera) {
      mapRef.current?.moveCamera(target(frame));
    } else {
      setEarlyTarget(() => target);
    }
  }

  return {
    camera,
    projection,
    showTarget,
    overlayStyle: { opacity, transform: offset.getTranslateTransform() },
    cameraProps: { ref: mapRef, frame, initialCamera: camera, onLayout, onCameraMove, onCameraIdle: setCamera },
  };
}
