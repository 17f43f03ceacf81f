import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { StatRow, StatTile } from '../../../components/common/StatTile';
import { useFormatters } from '../../../hooks/useFormatters';

/** This season's volume and cost for a zone or a pump. `children` is a StatTile that stands between them. */
export function SeasonTotals({ range, totals, volumeLabel, children }) {
  const { t } = useTranslation('zones');
  const { formatDateRange, formatMoney, formatVolumeNumber } = useFormatters();
  return (
    <>
      <SectionHeading title={t('season.title')} detail={formatDateRange(range)} />
      <StatRow>
        <StatTile value={formatVolumeNumber(totals.volumeM3)} label={volumeLabel} />
        {children}
        <StatTile value={formatMoney(totals.cost)} label={t('season.cost')} />
      </StatRow>
      {totals.uncostedEventCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('season.uncosted', { count: totals.uncostedEventCount })}
        </AppText>
      )}
    </>
  );
}
