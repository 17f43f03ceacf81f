import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MapHint } from '../../../components/map/MapHint';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { selectLiveSelectedVertex, selectLiveShape, selectTool } from '../slice/selectors';
import { ShapeNotice } from './ShapeNotice';

const MAX_GOOD_ACCURACY_M = 10;

function getInstructionKey({ map, tool, pivot, hasHiddenVertices }) {
  if (map.status !== 'loaded') {
    return 'mapNotLoaded';
  }
  if (map.isZoomedOut) {
    return 'zoomedOut';
  }
  if (tool === 'pivot') {
    return pivot ? 'pivotRadius' : 'pivotCenter';
  }
  return tool === 'trace' && hasHiddenVertices ? 'hiddenVertices' : tool;
}

/** Reports how the selected vertex was placed, or else says what to do next. On a phone it also holds ShapeNotice. */
export function TracingMessages({ map, otherZones, hasHiddenVertices, lastFix, placement }) {
  const { t } = useTranslation('zoneEditor');
  const { formatNumber } = useFormatters();
  const { isTablet, isShort } = useLayout();
  const tool = useSelector(selectTool);
  const { pivot } = useSelector(selectLiveShape);
  const vertex = useSelector(selectLiveSelectedVertex);

  function describeVertex() {
    if (lastFix?.vertex === vertex && lastFix.accuracyM) {
      const accuracy = formatNumber(Math.ceil(lastFix.accuracyM));
      return lastFix.accuracyM <= MAX_GOOD_ACCURACY_M
        ? { icon: 'crosshairs-gps', message: t('position.accuracy', { accuracy }) }
        : { icon: 'alert-outline', message: t('position.poorAccuracy', { accuracy }) };
    }
    const snappedZone = placement.findSnappedZone(vertex);
    return snappedZone && { icon: 'magnet', message: t('hints.snapped', { name: snappedZone.name }) };
  }

  const vertexHint = vertex && describeVertex();
  const instructionKey = getInstructionKey({ map, tool, pivot, hasHiddenVertices });
  const hint = <MapHint message={t(`hints.${instructionKey}`)} {...vertexHint} />;
  if (isTablet) {
    return hint;
  }

  const isReplacedByNotice = !vertexHint && (isShort || instructionKey === 'trace');
  return (
    <>
      {!isReplacedByNotice && hint}
      <ShapeNotice otherZones={otherZones} isOverMap fallback={isReplacedByNotice && hint} />
    </>
  );
}
