import { useRef, useState } from 'react';
import { clampZoom, createProjection } from '../../../src/domain/mapProjection';

const MAX_TAP_DISTANCE = 6;
const ZOOM_PER_WHEEL_PIXEL = 1 / 200;
const WHEEL_IDLE_DELAY_MS = 150;

function getEventPoint(event) {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

const measureDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

function measurePointers(pointsById) {
  const [first, second = first] = pointsById.values();
  return { center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 }, span: measureDistance(first, second) };
}

/** Holds the stand-in's camera, and returns the DOM event handlers for tap, pan, pinch and wheel. */
export function useCameraGestures({ initialCamera, frame, onCameraMove, onCameraIdle, onPress }) {
  const [camera, setCamera] = useState(initialCamera);
  const latestCamera = useRef(initialCamera);
  const pointsById = useRef(new Map());
  const tapPoint = useRef(null);
  const wheelTimeoutId = useRef(null);

  function updateCamera(nextCamera) {
    latestCamera.current = nextCamera;
    setCamera(nextCamera);
    onCameraMove(nextCamera);
  }

  /** Zooms by `zoomChange`, and brings the coordinate under `fromPoint` to `toPoint`. */
  function transformCamera(fromPoint, toPoint, zoomChange) {
    const anchor = createProjection(latestCamera.current, frame).toCoordinate(fromPoint);
    const zoom = clampZoom(latestCamera.current.zoom + zoomChange);
    const anchorProjection = createProjection({ center: anchor, zoom }, frame);
    const { x, y } = anchorProjection.toPoint(anchor);
    updateCamera({ center: anchorProjection.toCoordinate({ x: 2 * x - toPoint.x, y: 2 * y - toPoint.y }), zoom });
  }

  function onPointerDown(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    pointsById.current.set(event.pointerId, getEventPoint(event));
    tapPoint.current = pointsById.current.size === 1 ? getEventPoint(event) : null;
  }

  function onPointerMove(event) {
    const point = getEventPoint(event);
    const isTap = tapPoint.current && measureDistance(point, tapPoint.current) <= MAX_TAP_DISTANCE;
    if (isTap || !pointsById.current.has(event.pointerId)) {
      return;
    }
    tapPoint.current = null;
    const before = measurePointers(pointsById.current);
    pointsById.current.set(event.pointerId, point);
    const after = measurePointers(pointsById.current);
    transformCamera(before.center, after.center, before.span > 0 ? Math.log2(after.span / before.span) : 0);
  }

  function onPointerUp(event) {
    if (!pointsById.current.delete(event.pointerId)) {
      return;
    }
    if (tapPoint.current && event.type === 'pointerup') {
      onPress(createProjection(latestCamera.current, frame).toCoordinate(tapPoint.current));
    } else {
      onCameraIdle(latestCamera.current);
    }
  }

  function onWheel(event) {
    transformCamera(getEventPoint(event), getEventPoint(event), -event.deltaY * ZOOM_PER_WHEEL_PIXEL);
    clearTimeout(wheelTimeoutId.current);
    wheelTimeoutId.current = setTimeout(() => onCameraIdle(latestCamera.current), WHEEL_IDLE_DELAY_MS);
  }

  function moveCamera(nextCamera) {
    updateCamera(nextCamera);
    onCameraIdle(nextCamera);
  }

  const eventHandlers = { onPointerDown, onPointerMove, onPointerUp, onPointerCancel: onPointerUp, onWheel };
  return { camera, moveCamera, eventHandlers };
}
