import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { Page } from '../../../components/common/Page';
import { PageFooter } from '../../../components/common/PageFooter';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { useNow } from '../../../hooks/useNow';
import { usePumps } from '../../pumps/hooks/usePumps';
import { AllocationMeter } from '../components/AllocationMeter';
import { useSeasonUsage } from '../hooks/useWaterSources';

function WaterSourceCard({ usage, pumps, navigation }) {
  const { t } = useTranslation('waterSources');
  const { id: waterSourceId, name, licenseNumber } = usage.waterSource;
  const pumpNames = pumps.filter((pump) => pump.waterSourceId === waterSourceId).map((pump) => pump.name);
  const details = [licenseNumber && t('license', { number: licenseNumber }), pumpNames.join(', ') || t('noPumps')];
  return (
    <Surface style={styles.card}>
      <AllocationMeter usage={usage} />
      <AppText variant="detail">{details.filter(Boolean).join(' · ')}</AppText>
      <View style={styles.actions}>
        <ActionButton
          variant="outline"
          label={t('statement')}
          aria-label={t('statementFor', { name })}
          onPress={() => navigation.navigate('WaterStatement', { waterSourceId })}
          style={styles.button}
        />
        <ActionButton
          variant="neutral"
          icon="pencil-outline"
          label={t('actions.edit')}
          aria-label={t('editSource', { name })}
          onPress={() => navigation.navigate('WaterSourceEditor', { waterSourceId })}
          style={styles.button}
        />
      </View>
    </Surface>
  );
}

export function WaterSourcesScreen({ navigation }) {
  const { t } = useTranslation('waterSources');
  const usagesQuery = useSeasonUsage(useNow());
  const pumpsQuery = usePumps();
  return (
    <Page title={t('title')} onBack={navigation.goBack}>
      {usagesQuery.data && pumpsQuery.data ? (
        <ScrollContent>
          {usagesQuery.data.length === 0 && (
            <EmptyState icon="waves" tone="water" title={t('empty.title')} message={t('empty.message')} />
          )}
          {usagesQuery.data.map((usage) => (
            <WaterSourceCard key={usage.waterSource.id} usage={usage} pumps={pumpsQuery.data} navigation={navigation} />
          ))}
        </ScrollContent>
      ) : (
        <QueryFallback queries={[usagesQuery, pumpsQuery]} />
      )}
      <PageFooter>
        <ActionButton icon="plus" label={t('add')} onPress={() => navigation.navigate('WaterSourceEditor')} />
      </PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
