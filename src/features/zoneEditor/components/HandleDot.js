import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';

// Wide enough to show around a gloved fingertip.
const TOUCHED_HALO_SIZE = 96;

/** Returns the style that centers a handle's touch target on `point`. */
export function getHandlePosition({ x, y }) {
  return { position: 'absolute', left: x - SIZE.touchTarget / 2, top: y - SIZE.touchTarget / 2 };
}

/** Draws a handle. `variant` is "midpoint", "vertex", "selected", "dragged" or "deleting". */
export function HandleDot({ variant, isSnapped = false }) {
  return (
    <View style={styles.frame}>
      {variant in haloStyles && <View style={haloStyles[variant]} />}
      {isSnapped && <View style={[styles.snapRing, variant === 'dragged' && styles.draggedSnapRing]} />}
      <View style={dotStyles[variant]} />
    </View>
  );
}

const createCircle = (size) => ({ position: 'absolute', width: size, height: size, borderRadius: size / 2 });
const VERTEX_DOT = { ...createCircle(24), borderWidth: 2.5, borderColor: PALETTE.inverse };

const styles = StyleSheet.create({
  frame: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  snapRing: { ...createCircle(38), borderWidth: 3, borderColor: PALETTE.snappedVertex },
  draggedSnapRing: createCircle(TOUCHED_HALO_SIZE),
});

const dotStyles = StyleSheet.create({
  midpoint: { ...createCircle(14), backgroundColor: PALETTE.card, opacity: 0.8 },
  vertex: { ...VERTEX_DOT, backgroundColor: PALETTE.card },
  selected: { ...VERTEX_DOT, backgroundColor: PALETTE.editedBoundary },
  dragged: { ...VERTEX_DOT, ...createCircle(14), backgroundColor: PALETTE.editedBoundary },
  deleting: { ...VERTEX_DOT, backgroundColor: PALETTE.invalidBoundary },
});

const haloStyles = StyleSheet.create({
  selected: { ...createCircle(SIZE.touchTarget), backgroundColor: PALETTE.editedBoundary, opacity: 0.35 },
  dragged: { ...createCircle(TOUCHED_HALO_SIZE), backgroundColor: PALETTE.editedBoundary, opacity: 0.2 },
  deleting: { ...createCircle(TOUCHED_HALO_SIZE), backgroundColor: PALETTE.invalidBoundary, opacity: 0.5 },
});
