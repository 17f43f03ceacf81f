import { StyleSheet, View } from 'react-native';
import { GoogleMap } from './GoogleMap';

/**
 * The map adapter. It only draws; the stand-in and the fake take the same props.
 * Cameras and frames are defined in domain/mapProjection.js. An unchanged polygon is not rendered again.
 *
 * @param {object} props
 * @param {object} props.ref Receives `{ moveCamera(camera) }` once `initialCamera` is set.
 * @param {Function} props.onLayout The caller derives `frame` and `initialCamera` from it; until then both are `null`.
 * @param {{ id, boundary, holes, fillColor, strokeColor, strokeWidth, zIndex }[]} props.polygons
 * @param {{ id, vertices, color, width }[]} props.lines Drawn above the polygons.
 * @param {{ id, coordinate, content }[]} props.labels `content` is an element. It is drawn once for each `id`.
 * @param {boolean} props.isUserLocationVisible
 * @param {Function} props.onLoad Called when the imagery has been drawn.
 * @param {Function} props.onCameraMove Called with the camera on each frame of a movement.
 * @param {Function} props.onCameraIdle Called with the camera when a movement ends.
 * @param {Function} props.onPress Called with the coordinate of a tap, also of one on a polygon or a label.
 */
export function MapView({ onLayout, ...mapProps }) {
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {mapProps.initialCamera && <GoogleMap {...mapProps} />}
    </View>
  );
}
