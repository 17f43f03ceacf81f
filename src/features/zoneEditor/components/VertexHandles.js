import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getSnapToleranceM } from '../hooks/useVertexPlacement';
import { vertexDeleted, vertexSelected } from '../slice/boundaryEditorSlice';
import { selectIsDragging } from '../slice/selectors';
import { Handle } from './Handle';

/** Renders the `layout` from layOutHandles. No prop changes during a drag, so a drag step renders no handle. */
export const VertexHandles = memo(function VertexHandles({ layout, projection, placement }) {
  const { t } = useTranslation('zoneEditor');
  const dispatch = useDispatch();
  const isDragging = useSelector(selectIsDragging);

  function getSharedProps(kind, { key, address, point }) {
    const { ringIndex, vertexIndex } = address;
    return {
      handleKey: key,
      point,
      label: t(`handles.${kind}`, {
        context: ringIndex > 0 ? 'hole' : undefined,
        number: kind === 'vertex' ? vertexIndex + 1 : vertexIndex,
        holeNumber: ringIndex,
      }),
      onDrag: (dragPoint) =>
        placement.dragVertex(address, projection.toCoordinate(dragPoint), getSnapToleranceM(projection)),
    };
  }

  function renderMidpoint(handle) {
    const insertVertex = () => placement.insertVertex(handle.address, projection.toCoordinate(handle.point));
    return (
      <Handle
        key={handle.key}
        {...getSharedProps('midpoint', handle)}
        variant="midpoint"
        onPress={insertVertex}
        onDragStart={insertVertex}
      />
    );
  }

  function renderVertex(handle) {
    const selectVertex = () => dispatch(vertexSelected(handle.address));
    return (
      <Handle
        key={handle.key}
        {...getSharedProps('vertex', handle)}
        variant={handle === layout.selectedHandle && !isDragging ? 'selected' : 'vertex'}
        isSnapped={Boolean(placement.findSnappedZone(projection.toCoordinate(handle.point)))}
        onPress={selectVertex}
        onDragStart={selectVertex}
        onLongPress={() => dispatch(vertexDeleted(handle.address))}
      />
    );
  }

  return [...layout.midpointHandles.map(renderMidpoint), ...layout.vertexHandles.map(renderVertex)];
});
