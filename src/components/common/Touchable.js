import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../../constants/metrics';

/** The base of every control: a role, the minimum touch target, and feedback while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  pressed: { opacity: 0.65 },
});
