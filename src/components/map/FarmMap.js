import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { SIZE, SPACE } from '../../constants/metrics';
import { useLayout } from '../../hooks/useLayout';
import { createCoordinateTarget, createShapesTarget } from './cameraTargets';
import { findZoneAt } from './findZoneAt';
import { MapCanvas } from './MapCanvas';
import { useMap } from './useMap';
import { useZoneLayers } from './useZoneLayers';

const NO_LINES = [];

/**
 * Fills its parent with a satellite map of `zones` (`{ id, name, boundary, holes }`), fitted to the first ones it gets.
 *
 * @param {object} props
 * @param {object} [props.ref] Receives `{ fitToZones(zones), moveTo(coordinate), getCamera() }`.
 * @param {Function} [props.getZoneFill] Returns a zone's fill color, or nothing for the default. Memoize it.
 * @param {object} [props.padding] The `top`, `right`, `bottom` and `left` that other views cover. Google's logo and
 *   the camera's center stay inside it.
 * @param {number} [props.controlsTop] The offset of the buttons. The default clears the status bar.
 */
export function FarmMap({ ref, zones, getZoneFill, selectedZoneId, onZonePress, padding, controlsTop }) {
  const { t } = useTranslation('map');
  const { insets } = useLayout();
  const hasZones = zones.length > 0;
  const map = useMap({ initialTarget: hasZones ? createShapesTarget(zones) : null, padding });
  const layers = useZoneLayers({ zones, projection: map.projection, getZoneFill, selectedZoneId });
  const buttonsTop = controlsTop ?? insets.top + SPACE.lg;

  function fitToZones(targetZones) {
    if (targetZones.length > 0) {
      map.showTarget(createShapesTarget(targetZones));
    }
  }

  const fitToFarm = useEffectEvent(() => fitToZones(zones));
  useEffect(() => fitToFarm(), [hasZones]);

  useImperativeHandle(ref, () => ({
    fitToZones,
    moveTo: (coordinate) => map.showTarget(createCoordinateTarget(coordinate)),
    getCamera: () => map.camera,
  }));

  function handlePress(coordinate) {
    const zone = findZoneAt(coordinate, zones);
    if (zone) {
      onZonePress(zone);
    } else if (map.isZoomedOut) {
      map.zoomInAt(coordinate);
    }
  }

  return (
    <MapCanvas
      map={map}
      lines={NO_LINES}
      fitAction={hasZones ? { label: t('fitFarm'), onPress: () => fitToZones(zones) } : null}
      controlsTop={buttonsTop}
      messagesTop={buttonsTop + SIZE.touchTarget + SPACE.md}
      onPress={handlePress}
      {...layers}
    />
  );
}
