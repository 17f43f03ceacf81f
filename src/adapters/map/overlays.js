import { memo, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';
import { toLatLng } from './conversions';

const LINE_Z_INDEX = 100;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// No overlay is tappable, because a tappable one consumes the map's taps.

export const PolygonOverlay = memo(function PolygonOverlay(polygon) {
  // iOS compares holes only by their vertex counts, so a moved vertex needs a new polygon.
  const key = Platform.OS === 'ios' ? JSON.stringify(polygon.holes) : undefined;
  return (
    <Polygon
      key={key}
      coordinates={polygon.boundary.map(toLatLng)}
      holes={polygon.holes.map((hole) => hole.map(toLatLng))}
      fillColor={polygon.fillColor}
      strokeColor={polygon.strokeColor}
      strokeWidth={polygon.strokeWidth}
      zIndex={polygon.zIndex}
      tappable={false}
    />
  );
});

export const LineOverlay = memo(function LineOverlay({ line }) {
  return (
    <Polyline
      coordinates={line.vertices.map(toLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      zIndex={LINE_Z_INDEX}
      tappable={false}
    />
  );
});

export const LabelOverlay = memo(function LabelOverlay({ label }) {
  // Android redraws a marker's view every 40 ms while tracksViewChanges is set.
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      coordinate={toLatLng(label.coordinate)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!hasLayout}
      tappable={false}
      stopPropagation
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)}>
        {label.content}
      </View>
    </Marker>
  );
});
