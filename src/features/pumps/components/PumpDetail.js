import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { StatTile } from '../../../components/common/StatTile';
import { Surface } from '../../../components/common/Surface';
import { EMPTY_TOTALS } from '../../../domain/reports/totals';
import { useFormatters } from '../../../hooks/useFormatters';
import { RestoreButton } from '../../archive/components/RestoreButton';
import { useRemovalPrompts } from '../../archive/hooks/useRemovalPrompts';
import { RunningBanner } from '../../events/components/RunningBanner';
import { useActiveRuns } from '../../events/hooks/useActiveRuns';
import { SeasonTotals } from '../../zones/components/SeasonTotals';
import { PumpSummary } from './PumpSummary';

/** `season` is the data of useSeasonTotalsByPump. `heading` is an element that stands first. */
export function PumpDetail({ pump, season, heading }) {
  const { t } = useTranslation('pumps');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { promptArchive, promptDelete } = useRemovalPrompts('pump');
  const { data: runs = [] } = useActiveRuns();
  const totals = season.totalsById.get(pump.id) ?? EMPTY_TOTALS;
  const isActive = pump.status === 'active';

  const openLog = () => navigation.navigate('LogTab', { screen: 'Log', params: { filters: { pumpIds: [pump.id] } } });
  const openStatement = () => navigation.navigate('WaterStatement', { pumpId: pump.id });

  return (
    <ScrollContent isFullWidth>
      {heading}
      {!isActive && <Notice icon="archive-outline" message={t('archive.notice')} />}
      {!isActive && <RestoreButton table="pump" record={pump} />}
      <PumpSummary pump={pump} />
      {runs
        .filter((run) => run.pumpId === pump.id)
        .map((run) => (
          <RunningBanner key={run.id} run={run} />
        ))}
      <SeasonTotals range={season.range} totals={totals} volumeLabel={t('detail.volume')}>
        <StatTile value={formatNumber(totals.durationH, 1)} label={t('detail.hours')} />
      </SeasonTotals>
      <Surface style={styles.rows}>
        <ListRow hasDivider icon="format-list-bulleted" label={t('detail.log')} onPress={openLog} />
        <ListRow icon="file-document-outline" label={t('detail.statement')} onPress={openStatement} />
      </Surface>
      {isActive && (
        <Surface style={styles.rows}>
          <ListRow
            hasDivider
            icon="archive-outline"
            label={t('detail.archive')}
            trailing={null}
            onPress={() => promptArchive(pump)}
          />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            label={t('delete')}
            trailing={null}
            onPress={() => promptDelete(pump)}
          />
        </Surface>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: 0 },
});
