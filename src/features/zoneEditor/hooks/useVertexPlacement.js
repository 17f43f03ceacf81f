import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { getRings, isSameVertex } from '../../../domain/geometry/ring';
import { buildSnapIndex, findSnapTarget } from '../../../domain/geometry/snapping';
import { useAdapters } from '../../../hooks/useAdapters';
import { useToast } from '../../../hooks/useToast';
import { findVertexLimitError, getNextBoundaryAddress, getNextHoleAddress } from '../shapeEdits';
import { selectedVertexMoved, vertexInserted } from '../slice/boundaryEditorSlice';
import { selectLiveShape, selectTool } from '../slice/selectors';

const SNAP_DISTANCE_DP = 16;
const COINCIDENCE_TOLERANCE_M = 0.01;

export const getSnapToleranceM = (projection) => SNAP_DISTANCE_DP * projection.metersPerDp;

/** Returns the functions that place vertices: within the limits, and snapped to `otherZones` in the boundary. */
export function useVertexPlacement(otherZones) {
  const { t } = useTranslation('zoneEditor');
  const store = useStore();
  const { haptics } = useAdapters();
  const { showError } = useToast();

  return useMemo(() => {
    const snapIndex = buildSnapIndex(otherZones);

    function snapCoordinate({ ringIndex }, coordinate, toleranceM) {
      const target = ringIndex === 0 ? findSnapTarget(coordinate, snapIndex, toleranceM) : null;
      return target?.coordinate ?? coordinate;
    }

    function insertVertex(address, coordinate) {
      const limitError = findVertexLimitError(selectLiveShape(store.getState()), address.ringIndex);
      if (limitError) {
        showError(t(`errors.${limitError.code}`, limitError));
      } else {
        haptics.notifySelection();
        store.dispatch(vertexInserted({ address, coordinate }));
      }
    }

    /** Adds a vertex to the ring that the current tool traces. Returns its coordinate after snapping. */
    function addVertex(coordinate, toleranceM) {
      const state = store.getState();
      const shape = selectLiveShape(state);
      const getNextAddress = selectTool(state) === 'hole' ? getNextHoleAddress : getNextBoundaryAddress;
      const address = getNextAddress(shape, coordinate);
      const vertex = snapCoordinate(address, coordinate, toleranceM);
      // A second press of the position button, or a second snap to one corner, gives the same vertex again.
      if (!getRings(shape)[address.ringIndex]?.some((other) => isSameVertex(other, vertex))) {
        insertVertex(address, vertex);
      }
      return vertex;
    }

    function dragVertex(address, coordinate, toleranceM) {
      store.dispatch(selectedVertexMoved(snapCoordinate(address, coordinate, toleranceM)));
    }

    const findSnappedZone = (vertex) => findSnapTarget(vertex, snapIndex, COINCIDENCE_TOLERANCE_M)?.zone;

    return { addVertex, insertVertex, dragVertex, findSnappedZone };
  }, [otherZones, store, haptics, showError, t]);
}
