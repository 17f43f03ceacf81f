import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { StatTile } from '../../../components/common/StatTile';
import { calculateDepthMm } from '../../../domain/depth';
import { useFormatters } from '../../../hooks/useFormatters';
import { useZoneSeasonTotals } from '../../reports/hooks/useSeasonTotals';
import { SeasonTotals } from './SeasonTotals';

export function ZoneSeasonTotals({ zone }) {
  const { t } = useTranslation('zones');
  const { formatFixed } = useFormatters();
  const seasonQuery = useZoneSeasonTotals(zone.id);
  if (!seasonQuery.data) {
    return <QueryFallback queries={[seasonQuery]} />;
  }
  const depthMm = calculateDepthMm(seasonQuery.data.totals.volumeM3, zone.areaHa);
  return (
    <SeasonTotals {...seasonQuery.data} volumeLabel={t('season.volume')}>
      <StatTile value={formatFixed(depthMm, 1)} label={t('season.depth')} />
    </SeasonTotals>
  );
}
