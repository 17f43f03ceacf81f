import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SPACE } from '../../../constants/metrics';
import { EMPTY_TOTALS } from '../../../domain/reports/totals';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { useActiveRuns } from '../../events/hooks/useActiveRuns';
import { PumpCard } from './PumpCard';

/** `pumps` has the archived ones last. `season` is the data of useSeasonTotalsByPump. */
export function PumpList({ pumps, season, selectedPumpId, addAction, onPumpPress }) {
  const { t } = useTranslation('pumps');
  const { formatDateRange } = useFormatters();
  const { isShort, panelBottomInset } = useLayout();
  const { data: runs = [] } = useActiveRuns();
  const firstArchivedPump = pumps.find((pump) => pump.status === 'archived');
  const addButton = <ActionButton {...addAction} style={{ marginBottom: panelBottomInset }} />;

  const renderPump = ({ item: pump }) => (
    <View>
      {pump === firstArchivedPump && <SectionHeading title={t('list.archived')} style={styles.archivedHeading} />}
      <PumpCard
        pump={pump}
        totals={season.totalsById.get(pump.id) ?? EMPTY_TOTALS}
        run={runs.find((run) => run.pumpId === pump.id)}
        isSelected={pump.id === selectedPumpId}
        onPress={() => onPumpPress(pump.id)}
      />
    </View>
  );

  return (
    <>
      <FlatList
        data={pumps}
        renderItem={renderPump}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<SectionHeading title={t('zones:season.title')} detail={formatDateRange(season.range)} />}
        ListFooterComponent={isShort ? addButton : null}
      />
      {!isShort && <View style={styles.footer}>{addButton}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg },
  archivedHeading: { marginVertical: SPACE.md },
  footer: { marginHorizontal: SPACE.lg, marginTop: SPACE.sm },
});
