import { StyleSheet } from 'react-native';
import { ELEVATION, SIZE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { color: 'textMuted' },
  header: { color: 'textInverse', frame: { backgroundColor: PALETTE.headerButton } },
  floating: { color: 'text', frame: { backgroundColor: PALETTE.card, ...ELEVATION.floating } },
  water: { color: 'water', frame: { backgroundColor: PALETTE.waterTint } },
};

export function IconButton({ icon, label, variant = 'plain', style, ...touchableProps }) {
  const { color, frame } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, frame, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: SIZE.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
