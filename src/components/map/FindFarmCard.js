import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ELEVATION, SPACE } from '../../constants/metrics';
import { AppText } from '../common/AppText';
import { Chip, ChipRow } from '../common/Chip';
import { Surface } from '../common/Surface';

export function FindFarmCard({ location, onLocate, onEnterCoordinates }) {
  const { t } = useTranslation('map');
  return (
    <Surface style={styles.card}>
      <AppText variant="bodyStrong">{t('findFarm.title')}</AppText>
      <AppText variant="detail" color="textMuted">
        {t('findFarm.message')}
      </AppText>
      <ChipRow style={styles.actions}>
        {location.isAvailable && (
          <Chip
            icon="crosshairs-gps"
            label={t(location.isLocating ? 'location.pending' : 'findFarm.useLocation')}
            disabled={location.isLocating}
            onPress={onLocate}
          />
        )}
        <Chip
          icon="map-marker-outline"
          label={t('findFarm.coordinates')}
          aria-label={t('findFarm.enterCoordinates')}
          onPress={onEnterCoordinates}
        />
      </ChipRow>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%', gap: 2, padding: SPACE.md, ...ELEVATION.floating },
  actions: { marginTop: SPACE.sm },
});
