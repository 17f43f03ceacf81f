import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { createShapesTarget } from '../../../components/map/cameraTargets';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { useMap } from '../../../components/map/useMap';
import { useZoneLayers } from '../../../components/map/useZoneLayers';
import { SIZE, SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { layOutHandles } from '../handleLayout';
import { usePositionVertex } from '../hooks/usePositionVertex';
import { getSnapToleranceM, useVertexPlacement } from '../hooks/useVertexPlacement';
import { constrainRadius } from '../pivotGeometry';
import { buildShapeLayers } from '../shapeLayers';
import { pivotChanged } from '../slice/boundaryEditorSlice';
import {
  selectCommittedAddress,
  selectCommittedShape,
  selectIsDragging,
  selectLiveShape,
  selectLiveShapeError,
  selectTool,
} from '../slice/selectors';
import { DragCursor } from './DragCursor';
import { PivotHandles } from './PivotHandles';
import { ToolOptions } from './ToolOptions';
import { TracingMessages } from './TracingMessages';
import { TracingToolbar } from './TracingToolbar';
import { VertexHandles } from './VertexHandles';

const INITIAL_PIVOT_RADIUS_DP = 80;
const TOOLS_HEIGHT = SIZE.tabBar + SPACE.sm + SIZE.touchTarget;
// A wider camera is the default view of a user whose position has not arrived yet.
const MIN_INHERITED_ZOOM = 4;

/** The editor's map, handles and tools. `camera` is where an empty shape starts. */
export const TracingMap = memo(function TracingMap({ otherZones, camera }) {
  const { t } = useTranslation('zoneEditor');
  const dispatch = useDispatch();
  const { isTablet, insets, safeBottom } = useLayout();
  const tool = useSelector(selectTool);
  const isDragging = useSelector(selectIsDragging);
  const shape = useSelector(selectCommittedShape);
  const selectedAddress = useSelector(selectCommittedAddress);
  const shapeLayers = buildShapeLayers(useSelector(selectLiveShape), useSelector(selectLiveShapeError));

  const controlsTop = (isTablet ? insets.top : 0) + SPACE.lg;
  const toolsBottom = isTablet ? safeBottom : SPACE.md;
  const shapeTarget = shape.boundary.length > 0 ? createShapesTarget([shape]) : null;
  const farmTarget = otherZones.length > 0 ? createShapesTarget(otherZones) : null;
  const fitTarget = shapeTarget ?? farmTarget;
  const map = useMap({
    initialTarget: shapeTarget ?? (camera?.zoom >= MIN_INHERITED_ZOOM ? () => camera : farmTarget),
    padding: { top: controlsTop + SIZE.touchTarget, bottom: toolsBottom + TOOLS_HEIGHT },
  });
  const { projection } = map;
  const canDraw = map.status === 'loaded' && projection !== null;
  const areToolsEnabled = canDraw && (shapeTarget !== null || !map.isZoomedOut);

  const zoneLayers = useZoneLayers({ zones: otherZones, projection, isDimmed: true });
  const placement = useVertexPlacement(otherZones);
  const { lastFix, addPositionVertex } = usePositionVertex(map, placement);
  const handleLayout = useMemo(
    () => projection && layOutHandles(shape, selectedAddress, projection),
    [shape, selectedAddress, projection],
  );

  function handleMapPress(coordinate) {
    Keyboard.dismiss();
    if (!canDraw || isDragging) {
      return;
    }
    if (map.isZoomedOut) {
      map.zoomInAt(coordinate);
    } else if (tool === 'pivot') {
      const radiusM = shape.pivot?.radiusM ?? constrainRadius(INITIAL_PIVOT_RADIUS_DP * projection.metersPerDp);
      dispatch(pivotChanged({ center: coordinate, radiusM }));
    } else {
      placement.addVertex(coordinate, getSnapToleranceM(projection));
    }
  }

  const overlay = canDraw && (
    <>
      {tool !== 'pivot' && <VertexHandles layout={handleLayout} projection={projection} placement={placement} />}
      {tool === 'pivot' && shape.pivot && <PivotHandles pivot={shape.pivot} projection={projection} />}
      <DragCursor projection={projection} placement={placement} />
    </>
  );
  const messages = (
    <TracingMessages
      map={map}
      otherZones={otherZones}
      hasHiddenVertices={handleLayout?.hasHiddenVertices}
      lastFix={lastFix}
      placement={placement}
    />
  );
  const fitLabel = t(shapeTarget ? 'fitZone' : 'map:fitFarm');

  return (
    <View style={styles.container}>
      <MapCanvas
        map={map}
        polygons={[...zoneLayers.polygons, ...shapeLayers.polygons]}
        lines={shapeLayers.lines}
        labels={zoneLayers.labels}
        overlay={overlay}
        messages={messages}
        controlsTop={controlsTop}
        fitAction={fitTarget && { label: fitLabel, onPress: () => map.showTarget(fitTarget) }}
        hasCoordinatesButton={!shapeTarget}
        onPress={handleMapPress}
      />
      <View style={[styles.tools, { bottom: toolsBottom, marginRight: insets.right }]}>
        {areToolsEnabled && <ToolOptions location={map.location} onAddPositionVertex={addPositionVertex} />}
        <TracingToolbar isEnabled={areToolsEnabled} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  tools: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
