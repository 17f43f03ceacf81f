import { getBounds } from '../../domain/geometry/bounds';
import { clampZoom, fitCamera, MIN_ZOOM } from '../../domain/mapProjection';

// A target is a function from the map's frame to a camera, because the frame is unknown until the map has a layout.

/** The zoom from which single fields can be told apart. */
export const MIN_FIELD_ZOOM = 12;

const FARM_ZOOM = 16;
const MAX_FIT_ZOOM = 18;
const FARM_ZOOM_MARGIN = 0.25;
// Shows the neighbors of a single shape, and keeps its handles clear of the map's buttons.
const SINGLE_SHAPE_ZOOM_MARGIN = 0.8;
const WIDE_VIEW_LATITUDE = 5;
const MINUTES_PER_DEGREE_OF_LONGITUDE = 4;

export function createCoordinateTarget({ lat, lng }, zoom = FARM_ZOOM) {
  return () => ({ center: { lat, lng }, zoom });
}

export function createShapesTarget(shapes) {
  const zoomMargin = shapes.length === 1 ? SINGLE_SHAPE_ZOOM_MARGIN : FARM_ZOOM_MARGIN;
  return (frame) => {
    const { center, zoom } = fitCamera(getBounds(shapes.flatMap((shape) => shape.boundary)), frame);
    return { center, zoom: clampZoom(Math.min(zoom - zoomMargin, MAX_FIT_ZOOM)) };
  };
}

/** Shows the part of the world that shares the device's UTC offset. */
export function createWideTarget() {
  const lng = -new Date().getTimezoneOffset() / MINUTES_PER_DEGREE_OF_LONGITUDE;
  return createCoordinateTarget({ lat: WIDE_VIEW_LATITUDE, lng: Math.min(lng, 180) }, MIN_ZOOM);
}
