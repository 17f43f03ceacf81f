import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { AppText } from '../common/AppText';
import { LABEL_METRICS } from './labelLayout';

/** It ignores the font scale, because labelLayout.js has fitted it inside its zone. The zone list has the same names. */
export function ZoneLabel({ text, fontSize, isDimmed }) {
  const { paddingX, paddingY, lineHeight } = LABEL_METRICS;
  const padding = { paddingHorizontal: fontSize * paddingX, paddingVertical: fontSize * paddingY };
  return (
    <View style={[styles.label, padding, isDimmed && styles.dimmed]}>
      <AppText
        variant="label"
        color="textInverse"
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * lineHeight }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { borderRadius: RADIUS.card, backgroundColor: PALETTE.mapLabel },
  dimmed: { backgroundColor: PALETTE.dimmedMapLabel },
});
