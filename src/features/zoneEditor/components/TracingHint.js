import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MapHint } from '../../../components/map/MapHint';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { selectLiveSelectedVertex, selectLiveShape, selectLiveShapeError, selectTool } from '../slice/selectors';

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

/** Reports how the selected vertex was placed, or else says what to do next. */
export function TracingHint({ map, hasHiddenVertices, lastFix, placement }) {
  const { t } = useTranslation('zoneEditor');
  const { formatNumber } = useFormatters();
  const { isTablet } = useLayout();
  const errorCode = useSelector(selectLiveShapeError)?.code;
  const tool = useSelector(selectTool);
  const { pivot } = useSelector(selectLiveShape);
  const vertex = useSelector(selectLiveSelectedVertex);

  if (lastFix?.vertex === vertex && lastFix.accuracyM) {
    const isAccurate = lastFix.accuracyM <= MAX_GOOD_ACCURACY_M;
    const accuracy = formatNumber(Math.ceil(lastFix.accuracyM));
    return (
      <MapHint
        icon={isAccurate ? 'crosshairs-gps' : 'alert-outline'}
        message={t(isAccurate ? 'position.accuracy' : 'position.poorAccuracy', { accuracy })}
      />
    );
  }
  const snappedZone = vertex && placement.findSnappedZone(vertex);
  if (snappedZone) {
    return <MapHint icon="magnet" message={t('hints.snapped', { name: snappedZone.name })} />;
  }
  // On a phone, ShapeNotice shows the error in place of the instruction.
  if (!isTablet && errorCode && errorCode !== 'tooFewVertices') {
    return null;
  }
  return <MapHint message={t(`hints.${getInstructionKey({ map, tool, pivot, hasHiddenVertices })}`)} />;
}
