import { useEffect, useEffectEvent, useState } from 'react';
import { createCoordinateTarget, createWideTarget, MIN_FIELD_ZOOM } from './cameraTargets';
import { useDeviceLocation } from './useDeviceLocation';
import { useMapCamera } from './useMapCamera';
import { useMapLoadStatus } from './useMapLoadStatus';

const TAP_ZOOM_STEP = 4;

/**
 * Holds the state of one MapCanvas: its camera, its load status and the device's location.
 * Without an `initialTarget` the map starts with a wide view, and moves to the user if location is already allowed.
 */
export function useMap({ initialTarget, padding }) {
  const mapCamera = useMapCamera({ initialTarget: initialTarget ?? createWideTarget(), padding });
  const loadStatus = useMapLoadStatus();
  const location = useDeviceLocation();
  const [hasInitialTarget] = useState(Boolean(initialTarget));
  const isZoomedOut = mapCamera.camera ? mapCamera.camera.zoom < MIN_FIELD_ZOOM : !initialTarget;

  function showPosition(position) {
    if (position) {
      mapCamera.showTarget(createCoordinateTarget(position, isZoomedOut ? undefined : mapCamera.camera?.zoom));
    }
  }

  // A position can take seconds. By then the user may have found the farm.
  const showInitialPosition = useEffectEvent((position) => isZoomedOut && showPosition(position));
  const requestInitialPosition = useEffectEvent(() => location.requestPosition());

  useEffect(() => {
    if (!hasInitialTarget && location.permission === 'granted') {
      requestInitialPosition().then((position) => showInitialPosition(position));
    }
  }, [hasInitialTarget, location.permission]);

  const centerOnUser = async () => showPosition(await location.requestPosition());
  const zoomInAt = (coordinate) =>
    mapCamera.showTarget(createCoordinateTarget(coordinate, mapCamera.camera.zoom + TAP_ZOOM_STEP));
  return { ...mapCamera, ...loadStatus, location, isZoomedOut, centerOnUser, zoomInAt };
}
