import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const LAYOUT = { x: 0, y: 0, width: 900, height: 800 };

/**
 * Fakes src/adapters/map/MapView.js. The element with the test id "map" carries every prop, so a test reads its
 * `polygons`, `lines` and `labels`, and fires `press` on it with a coordinate.
 */
export function MapView({ ref, canLoad = true, ...mapProps }) {
  const reportMount = useEffectEvent(() => {
    mapProps.onLayout({ nativeEvent: { layout: LAYOUT } });
    if (canLoad) {
      mapProps.onLoad();
    }
  });

  useEffect(() => reportMount(), []);
  useImperativeHandle(ref, () => ({ moveCamera: mapProps.onCameraIdle }));

  return <View testID="map" {...mapProps} />;
}

/** A map whose imagery does not load until the test fires `load` on it. */
export function UnloadedMapView(props) {
  return <MapView {...props} canLoad={false} />;
}
