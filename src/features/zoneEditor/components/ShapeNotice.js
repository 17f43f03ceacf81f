import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Notice } from '../../../components/common/Notice';
import { ELEVATION } from '../../../constants/metrics';
import { findOverlappingZones } from '../../../domain/geometry/overlap';
import { validateShape } from '../../../domain/validation/shape';
import { selectCommittedShape, selectLiveShapeError } from '../slice/selectors';

const INCOMPLETE_SHAPE_CODES = ['tooFewVertices', 'holeTooFewVertices'];
const MAX_NAMED_ZONE_COUNT = 3;

function listOverlappedNames(shape, otherZones) {
  const isValid = Object.keys(validateShape(shape)).length === 0;
  return isValid ? findOverlappingZones(shape, otherZones).map((zone) => zone.name) : [];
}

/** Says why the shape cannot be saved, or else which of `otherZones` it overlaps, or else renders `fallback`. */
export function ShapeNotice({ otherZones, isOverMap = false, fallback = null }) {
  const { t } = useTranslation('zoneEditor');
  const error = useSelector(selectLiveShapeError, shallowEqual);
  // Polygon clipping is too slow for a drag step.
  const shape = useDeferredValue(useSelector(selectCommittedShape));
  const overlappedNames = useMemo(() => listOverlappedNames(shape, otherZones), [shape, otherZones]);
  const style = isOverMap && styles.overMap;

  // Under the map, the compact AreaSummary asks for more vertices.
  if (isOverMap && error?.code === 'tooFewVertices') {
    return fallback;
  }
  if (error) {
    const look = INCOMPLETE_SHAPE_CODES.includes(error.code)
      ? { tone: 'green', icon: 'information-outline' }
      : { tone: 'error' };
    return <Notice {...look} message={t(`errors.${error.code}`, error)} style={style} />;
  }
  if (overlappedNames.length === 0) {
    return fallback;
  }
  const nameCount = isOverMap ? 1 : MAX_NAMED_ZONE_COUNT;
  const names = overlappedNames.slice(0, nameCount).join(', ');
  const otherCount = overlappedNames.length - nameCount;
  return <Notice message={t(otherCount > 0 ? 'overlapMany' : 'overlap', { names, otherCount })} style={style} />;
}

const styles = StyleSheet.create({
  overMap: { width: '100%', pointerEvents: 'none', ...ELEVATION.floating },
});
