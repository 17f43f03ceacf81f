import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { MAX_DEPTH_CLASS_COUNT } from '../../../domain/depthScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { DEPTH_COLORS } from '../depthColors';

export function DepthLegend({ depthMap: { range, scale }, style }) {
  const { t } = useTranslation('zones');
  const { formatDateRange, formatNumber } = useFormatters();

  function getLabel(depthClass) {
    if (depthClass === MAX_DEPTH_CLASS_COUNT) {
      return `> ${formatNumber((depthClass - 1) * scale.stepMm)}`;
    }
    return depthClass === 0 ? t('depthMap.none') : `≤ ${formatNumber(depthClass * scale.stepMm)}`;
  }

  return (
    <Surface accessible style={[styles.legend, style]}>
      <View style={styles.heading}>
        <AppText variant="captionStrong">{t('depthMap.title')}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatDateRange(range)}
        </AppText>
      </View>
      <View style={styles.classes}>
        {DEPTH_COLORS.slice(0, scale.classCount + 1).map((color, depthClass) => (
          <View key={color} style={styles.depthClass}>
            <View style={[styles.swatch, { backgroundColor: color }, depthClass === 0 && styles.emptySwatch]} />
            <AppText variant="caption" align="center">
              {getLabel(depthClass)}
            </AppText>
          </View>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  classes: { flexDirection: 'row', gap: 2 },
  depthClass: { flex: 1, gap: 2 },
  swatch: { height: 14, borderRadius: 4, borderWidth: StyleSheet.hairlineWidth, borderColor: PALETTE.scrim },
  emptySwatch: { borderWidth: 1, borderStyle: 'dashed' },
});
