import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SIZE, SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { RestoreButton } from '../../archive/components/RestoreButton';
import { ZoneCard } from '../components/ZoneCard';
import { useArchivedZones } from '../hooks/useZones';

export function ArchivedZonesScreen({ navigation }) {
  const { t } = useTranslation('zones');
  const { bottomInset } = useLayout();
  const zonesQuery = useArchivedZones();
  const zones = zonesQuery.data;

  const renderZone = ({ item: zone }) => (
    <ZoneCard
      zone={zone}
      action={<RestoreButton key={zone.id} table="zone" record={zone} variant="link" />}
      onPress={() => navigation.navigate('ArchivedZoneDetail', { zoneId: zone.id })}
    />
  );

  return (
    <Page title={t('archivedZones.title')} onBack={navigation.goBack}>
      {!zones && <QueryFallback queries={[zonesQuery]} />}
      {zones?.length === 0 && (
        <EmptyState icon="archive-outline" title={t('archivedZones.empty')} message={t('archivedZones.explanation')} />
      )}
      {zones?.length > 0 && (
        <View style={styles.column}>
          <FlashList
            data={zones}
            keyExtractor={(zone) => zone.id}
            renderItem={renderZone}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottomInset }}
            ListHeaderComponent={
              <AppText color="textMuted" style={styles.explanation}>
                {t('archivedZones.explanation')}
              </AppText>
            }
          />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.maxFormWidth, alignSelf: 'center' },
  explanation: { padding: SPACE.lg },
});
