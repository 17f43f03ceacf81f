import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SplitView } from '../../../components/common/SplitView';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { useSeasonTotalsByPump } from '../../reports/hooks/useSeasonTotals';
import { PumpDetail } from '../components/PumpDetail';
import { PumpList } from '../components/PumpList';
import { usePumps } from '../hooks/usePumps';

const sortByStatus = (pumps) =>
  ['active', 'archived'].flatMap((status) => pumps.filter((pump) => pump.status === status));

export function PumpsScreen({ navigation }) {
  const { t } = useTranslation('pumps');
  const pumpsQuery = usePumps();
  const seasonQuery = useSeasonTotalsByPump();
  return (
    <Page title={t('tabs.pumps')} icon="water-pump">
      {pumpsQuery.data && seasonQuery.data ? (
        <PumpsContent navigation={navigation} pumps={sortByStatus(pumpsQuery.data)} season={seasonQuery.data} />
      ) : (
        <QueryFallback queries={[pumpsQuery, seasonQuery]} />
      )}
    </Page>
  );
}

function PumpsContent({ navigation, pumps, season }) {
  const { t } = useTranslation('pumps');
  const { isTablet } = useLayout();
  const [selectedPumpId, setSelectedPumpId] = useState(null);
  const addAction = { icon: 'plus', label: t('add'), onPress: () => navigation.navigate('PumpEditor') };
  const listProps = { pumps, season, addAction };

  if (pumps.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon="water-pump" title={t('empty.title')} message={t('empty.message')} action={addAction} />
      </ScrollContent>
    );
  }
  if (!isTablet) {
    return <PumpList {...listProps} onPumpPress={(pumpId) => navigation.navigate('PumpDetail', { pumpId })} />;
  }

  const pump = pumps.find(({ id }) => id === selectedPumpId) ?? pumps[0];
  const heading = (
    <View style={styles.heading}>
      <AppText role="heading" variant="figure" style={styles.name}>
        {pump.name}
      </AppText>
      <ActionButton
        variant="outline"
        icon="pencil-outline"
        label={t('edit')}
        onPress={() => navigation.navigate('PumpEditor', { pumpId: pump.id })}
      />
    </View>
  );
  return (
    <SplitView panel={<PumpList {...listProps} selectedPumpId={pump.id} onPumpPress={setSelectedPumpId} />}>
      <PumpDetail key={pump.id} pump={pump} season={season} heading={heading} />
    </SplitView>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  name: { flex: 1 },
});
