import { useCallback, useMemo } from 'react';
import { PALETTE } from '../../../constants/palette';
import { calculateDepthMm } from '../../../domain/depth';
import { buildDepthScale, getDepthClass } from '../../../domain/depthScale';
import { useActiveRuns } from '../../events/hooks/useActiveRuns';
import { useSeasonTotalsByZone } from '../../reports/hooks/useSeasonTotals';
import { DEPTH_COLORS } from '../depthColors';

function buildDepthMap(zones, { range, totalsById }) {
  const depthsByZoneId = new Map(
    zones.map(({ id, areaHa }) => [id, calculateDepthMm(totalsById.get(id)?.volumeM3 ?? 0, areaHa)]),
  );
  return { range, depthsByZoneId, scale: buildDepthScale(Math.max(0, ...depthsByZoneId.values())) };
}

/**
 * Returns FarmMap's `getZoneFill`, which colors running zones, or every zone by this season's depth while
 * `isDepthVisible`. `depthMap` is then `{ range, depthsByZoneId, scale }`, and otherwise `null`.
 */
export function useZoneColors(zones, isDepthVisible) {
  const { data: runs } = useActiveRuns();
  const { data: season } = useSeasonTotalsByZone({ enabled: isDepthVisible });
  const depthMap = useMemo(
    () => (isDepthVisible && season ? buildDepthMap(zones, season) : null),
    [isDepthVisible, zones, season],
  );

  const getZoneFill = useCallback(
    (zone) => {
      if (depthMap) {
        return DEPTH_COLORS[getDepthClass(depthMap.depthsByZoneId.get(zone.id), depthMap.scale)];
      }
      return runs?.some((run) => run.zoneId === zone.id) ? PALETTE.runningZoneFill : PALETTE.zoneFill;
    },
    [depthMap, runs],
  );

  return { depthMap, getZoneFill };
}
