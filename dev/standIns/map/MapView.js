import { useNetInfo } from '@react-native-community/netinfo';
import { useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { createProjection } from '../../../src/domain/mapProjection';
import { drawFarmland } from './drawFarmland';
import { LabelOverlay, LineOverlay, PolygonOverlay } from './overlays';
import { useCameraGestures } from './useCameraGestures';

function FarmlandMap({ ref, polygons, lines, labels, onLoad, ...cameraProps }) {
  const { frame } = cameraProps;
  const { camera, moveCamera, eventHandlers } = useCameraGestures(cameraProps);
  const projection = useMemo(() => createProjection(camera, frame), [camera, frame]);
  const { isConnected } = useNetInfo();
  const canvas = useRef(null);

  useImperativeHandle(ref, () => ({ moveCamera }));

  useLayoutEffect(() => drawFarmland(canvas.current, camera, projection, frame), [camera, projection, frame]);

  useEffect(() => {
    if (isConnected) {
      onLoad();
    }
  }, [isConnected, onLoad]);

  return (
    <div data-testid="map" style={CONTAINER_STYLE} {...eventHandlers}>
      <canvas ref={canvas} data-testid="map-imagery" hidden={!isConnected} style={LAYER_STYLE} />
      <svg aria-hidden style={LAYER_STYLE}>
        {polygons
          .toSorted((first, second) => first.zIndex - second.zIndex)
          .map((polygon) => (
            <PolygonOverlay key={polygon.id} {...polygon} projection={projection} />
          ))}
        {lines.map((line) => (
          <LineOverlay key={line.id} line={line} projection={projection} />
        ))}
      </svg>
      {labels.map((label) => (
        <LabelOverlay key={label.id} label={label} projection={projection} />
      ))}
    </div>
  );
}

/** Stands in for src/adapters/map/MapView.js. Offline it is gray and never loads, like Google Maps on Android. */
export function MapView({ onLayout, ...mapProps }) {
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {mapProps.initialCamera && <FarmlandMap {...mapProps} />}
    </View>
  );
}

const LAYER_STYLE = { position: 'absolute', width: '100%', height: '100%' };
const CONTAINER_STYLE = { ...LAYER_STYLE, overflow: 'clip', touchAction: 'none', userSelect: 'none' };
