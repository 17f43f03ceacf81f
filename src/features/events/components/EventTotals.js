import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { calculateDepthMm } from '../../../domain/depth';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';

// The screen width that each character of the three large figures needs, padding included.
const WIDTH_PER_CHARACTER = 16;

// On a tablet the panel stands beside the Save button.
const TABLET_WIDTH = 420;

const getKnownValue = (value) => (Number.isFinite(value) ? value : null);

export function EventTotals({ volumeM3, cost, areaHa }) {
  const { t } = useTranslation('events');
  const { formatDepth, formatMoney, formatVolume } = useFormatters();
  const { width, fontScale, isTablet } = useLayout();

  const knownVolumeM3 = getKnownValue(volumeM3);
  const figures = {
    volume: formatVolume(knownVolumeM3),
    depth: formatDepth(calculateDepthMm(knownVolumeM3, areaHa)),
    cost: formatMoney(getKnownValue(cost)),
  };
  const requiredWidth = Object.values(figures).join('').length * WIDTH_PER_CHARACTER * fontScale;
  const isCrowded = requiredWidth > (isTablet ? TABLET_WIDTH : width);

  return (
    <View style={[styles.panel, isTablet && styles.tabletPanel]}>
      {Object.entries(figures).map(([name, text]) => (
        <View key={name} role="group" accessible aria-label={`${t(`totals.${name}`)}: ${text}`} style={styles.figure}>
          <AppText variant={isCrowded ? 'bodyStrong' : 'figure'} color="water" align="center">
            {text}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {t(`totals.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: PALETTE.waterTint,
  },
  tabletPanel: { width: TABLET_WIDTH },
  figure: { flexGrow: 1, flexShrink: 1 },
});
