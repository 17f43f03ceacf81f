import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { AppText } from '../common/AppText';
import { LABEL_LINE_HEIGHT, LABEL_PADDING } from './labelLayout';

/** It ignores the font scale, because labelLayout.js has fitted it inside its zone. The zone list has the same names. */
export function ZoneLabel({ text, fontSize, isDimmed }) {
  return (
    <View style={[styles.label, isDimmed && styles.dimmed]}>
      <AppText
        variant="label"
        color="textInverse"
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: LABEL_PADDING.x,
    paddingVertical: LABEL_PADDING.y,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.mapLabel,
  },
  dimmed: { backgroundColor: PALETTE.dimmedMapLabel },
});
