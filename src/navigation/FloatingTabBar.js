import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { ELEVATION, RADIUS, SIZE, SPACE } from '../constants/metrics';
import { PALETTE } from '../constants/palette';
import { useLayout } from '../hooks/useLayout';

export function FloatingTabBar({ state, descriptors, navigation }) {
  const { safeBottom } = useLayout();

  function openTab(route, isSelected) {
    // The tab's stack listens to this event, and returns to its first screen when it is already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={[styles.container, { bottom: safeBottom }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'textInverse' : 'textInverseMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => openTab(route, isSelected)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} color={color} />
              <AppText
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACE.md, right: SPACE.md, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: SIZE.maxTabBarWidth,
    height: SIZE.tabBar,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.inverse,
    ...ELEVATION.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  selectedTab: { backgroundColor: PALETTE.green },
});
