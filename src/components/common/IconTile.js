import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { Icon } from './Icon';

/** An icon on a tinted square. `tone` is green, water, warning or error. */
export function IconTile({ name, tone = 'green', size = SIZE.touchTarget }) {
  const frame = { width: size, height: size, borderRadius: size / 4, backgroundColor: PALETTE[`${tone}Tint`] };
  return (
    <View style={[styles.tile, frame]}>
      <Icon name={name} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
