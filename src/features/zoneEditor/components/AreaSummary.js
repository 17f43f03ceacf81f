import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { MIN_VERTEX_COUNT } from '../../../domain/limits';
import { useFormatters } from '../../../hooks/useFormatters';
import { useShapeMeasurements } from '../hooks/useShapeMeasurements';

const METERS_PER_KILOMETER = 1000;

/** The live area. The compact form has a fixed height, so that the map above it is not resized during an edit. */
export function AreaSummary({ isCompact = false }) {
  const { t } = useTranslation('zoneEditor');
  const { formatFixed } = useFormatters();
  const { areaHa, perimeterM, vertexCount, holeCount } = useShapeMeasurements();
  const isComplete = vertexCount >= MIN_VERTEX_COUNT;

  const perimeter =
    perimeterM < METERS_PER_KILOMETER
      ? `${formatFixed(perimeterM, 0)} m`
      : `${formatFixed(perimeterM / METERS_PER_KILOMETER, 2)} km`;
  const details = [
    t('summary.vertices', { count: vertexCount }),
    isComplete && t('summary.perimeter', { perimeter }),
    holeCount > 0 && !isCompact && t('summary.holes', { count: holeCount }),
  ];

  return (
    <View accessible style={isCompact ? styles.compact : styles.card}>
      <AppText testID="live-area" variant={isCompact ? 'headline' : 'display'} color="greenDark" isNumeric>
        {formatFixed(areaHa, 2)}
        <AppText color="textMuted"> ha</AppText>
      </AppText>
      <AppText variant="detail" color="textMuted" numberOfLines={isCompact ? 1 : undefined}>
        {isCompact && !isComplete
          ? t('errors.tooFewVertices', { minCount: MIN_VERTEX_COUNT })
          : details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: PALETTE.greenTint },
  compact: { flex: 1 },
});
