import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A line of text over the map. Touches pass through it. */
export function MapHint({ icon, message }) {
  return (
    <View style={styles.hint}>
      {icon && <Icon name={icon} size={18} color="textInverse" />}
      <AppText variant="detailStrong" color="textInverse" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 44,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 5,
    borderRadius: RADIUS.canvas,
    backgroundColor: PALETTE.mapLabel,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
