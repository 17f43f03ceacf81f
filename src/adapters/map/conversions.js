import { fitCamera } from '../../domain/mapProjection';

export const toLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const fromLatLng = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

export const toNativeCamera = ({ center, zoom }) => ({ center: toLatLng(center), zoom, heading: 0, pitch: 0 });

/**
 * Derives the camera from a region event, because the library's getCamera is asynchronous. A region covers the padded
 * area, and its latitude is the mean of its edges, not the camera's.
 */
export function convertRegionToCamera({ latitude, longitude, latitudeDelta, longitudeDelta }, frame) {
  // Android reports a negative longitudeDelta across the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const bounds = {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - longitudeSpan / 2,
    east: longitude + longitudeSpan / 2,
  };
  return fitCamera(bounds, frame);
}
