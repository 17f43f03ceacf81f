import { StyleSheet, View } from 'react-native';
import { ELEVATION, RADIUS, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { Touchable } from './Touchable';

/** A white card. With `onPress` it is a button. */
export function Surface({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.surface, style]} {...props} />;
}

const styles = StyleSheet.create({
  surface: { padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: PALETTE.card, ...ELEVATION.card },
});
