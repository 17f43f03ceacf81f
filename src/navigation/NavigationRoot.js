import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { PALETTE } from '../constants/palette';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: PALETTE.green, background: PALETTE.canvas },
};

/** The signed-out and signed-in stacks each get their own, so that neither inherits the other's routes. */
export function NavigationRoot({ children }) {
  return <NavigationContainer theme={THEME}>{children}</NavigationContainer>;
}
