import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { PALETTE } from '../../constants/palette';

/** A decorative icon, hidden from screen readers. `color` is a key of PALETTE. */
export function Icon({ name, size = 22, color = 'text' }) {
  return <MaterialCommunityIcons name={name} size={size} color={PALETTE[color]} aria-hidden />;
}
