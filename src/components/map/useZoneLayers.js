import { useMemo } from 'react';
import { PALETTE } from '../../constants/palette';
import { useLayout } from '../../hooks/useLayout';
import { layOutLabels } from './labelLayout';
import { ZoneLabel } from './ZoneLabel';

const OUTLINES = {
  normal: { fillColor: PALETTE.zoneFill, strokeColor: PALETTE.zoneOutline, strokeWidth: 2, zIndex: 1 },
  selected: { fillColor: PALETTE.zoneFill, strokeColor: PALETTE.editedBoundary, strokeWidth: 4, zIndex: 2 },
  dimmed: { fillColor: PALETTE.dimmedZoneFill, strokeColor: PALETTE.dimmedZoneOutline, strokeWidth: 2, zIndex: 1 },
};

/** Returns the MapView `polygons` and `labels` of `zones`. Both keep their identity while their inputs do. */
export function useZoneLayers({ zones, projection, getZoneFill, selectedZoneId, isDimmed = false }) {
  const maxFontSize = useLayout().isTablet ? 14 : 12;

  const polygons = useMemo(() => {
    const unselectedOutline = isDimmed ? OUTLINES.dimmed : OUTLINES.normal;
    return zones.map((zone) => {
      const outline = zone.id === selectedZoneId ? OUTLINES.selected : unselectedOutline;
      const fillColor = getZoneFill?.(zone) ?? outline.fillColor;
      return { id: zone.id, boundary: zone.boundary, holes: zone.holes, ...outline, fillColor };
    });
  }, [zones, getZoneFill, selectedZoneId, isDimmed]);

  const labels = useMemo(() => {
    const layouts = projection ? layOutLabels(zones, projection, maxFontSize) : [];
    return layouts.map(({ zone, coordinate, text, fontSize }) => ({
      id: `${zone.id} ${fontSize} ${text}`,
      coordinate,
      content: <ZoneLabel text={text} fontSize={fontSize} isDimmed={isDimmed} />,
    }));
  }, [zones, projection, maxFontSize, isDimmed]);

  return { polygons, labels };
}
