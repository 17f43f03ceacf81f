import { Fragment, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/mapProjection';
import { convertRegionToCamera, fromLatLng, toNativeCamera } from './conversions';
import { LabelOverlay, LineOverlay, PolygonOverlay } from './overlays';

const ANIMATION_DURATION_MS = 400;

export function GoogleMap({
  ref,
  frame,
  initialCamera,
  polygons,
  lines,
  labels,
  isUserLocationVisible,
  onLoad,
  onCameraMove,
  onCameraIdle,
  onPress,
}) {
  const [nativeInitialCamera] = useState(() => toNativeCamera(initialCamera));
  const [readyCount, setReadyCount] = useState(0);
  const nativeMap = useRef(null);
  const isReady = useRef(false);
  const idleCamera = useRef(initialCamera);
  const pendingCamera = useRef(null);
  const touchPoint = useRef(null);

  // Android drops camera commands before onMapReady, which it emits again when a covered screen returns.
  function moveCamera(camera) {
    pendingCamera.current = camera;
    if (isReady.current) {
      nativeMap.current.animateCamera(toNativeCamera(camera), { duration: ANIMATION_DURATION_MS });
    }
  }

  function handleMapReady() {
    isReady.current = true;
    setReadyCount((count) => count + 1);
    if (pendingCamera.current) {
      moveCamera(pendingCamera.current);
    }
  }

  function handleRegionChangeComplete(region) {
    if (isReady.current) {
      pendingCamera.current = null;
    }
    idleCamera.current = convertRegionToCamera(region, frame);
    onCameraIdle(idleCamera.current);
  }

  // The projection assumes that the camera stays at the center of the padded area. After a change of padding the
  // library moves it there only on Android, where that cancels a running animation. The delay orders the command
  // after the native props.
  const scheduleCameraRestore = useEffectEvent(() => {
    const camera = pendingCamera.current ?? idleCamera.current;
    return requestAnimationFrame(() => moveCamera(pendingCamera.current ?? camera));
  });

  useEffect(() => {
    if (!isReady.current) {
      return undefined;
    }
    const requestId = scheduleCameraRestore();
    return () => cancelAnimationFrame(requestId);
  }, [frame]);

  function recordTouch({ nativeEvent }) {
    touchPoint.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  // On Android a marker always consumes a tap, and reports its own coordinate instead of the tapped one.
  async function handleMarkerPress({ nativeEvent }) {
    const point = touchPoint.current;
    onPress(fromLatLng(point ? await nativeMap.current.coordinateForPoint(point) : nativeEvent.coordinate));
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <NativeMapView
      ref={nativeMap}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      initialCamera={nativeInitialCamera}
      mapPadding={frame.padding}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsUserLocation={isUserLocationVisible}
      onMapReady={handleMapReady}
      onMapLoaded={() => onLoad()}
      onRegionChange={(region) => onCameraMove(convertRegionToCamera(region, frame))}
      onRegionChangeComplete={handleRegionChangeComplete}
      onTouchStart={recordTouch}
      onPress={({ nativeEvent }) => onPress(fromLatLng(nativeEvent.coordinate))}
      onMarkerPress={handleMarkerPress}
    >
      {/* When a covered screen returns, Android redraws each overlay with its first props. The key replaces them. */}
      <Fragment key={readyCount}>
        {polygons.map((polygon) => (
          <PolygonOverlay key={polygon.id} {...polygon} />
        ))}
        {lines.map((line) => (
          <LineOverlay key={line.id} line={line} />
        ))}
        {labels.map((label) => (
          <LabelOverlay key={label.id} label={label} />
        ))}
      </Fragment>
    </NativeMapView>
  );
}
