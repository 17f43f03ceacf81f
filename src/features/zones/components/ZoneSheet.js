import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SearchField } from '../../../components/common/SearchField';
import { ELEVATION, RADIUS, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useLayout } from '../../../hooks/useLayout';
import { useSheetDrag } from '../hooks/useSheetDrag';
import { useSheetOffsets } from '../hooks/useSheetOffsets';
import { DepthLegend } from './DepthLegend';
import { NoZones } from './NoZones';
import { ZoneList } from './ZoneList';
import { ZoneSheetHeader } from './ZoneSheetHeader';

/** The zone list of a phone. `position` is "raised", "half" or "lowered". */
export function ZoneSheet({ position, onChangePosition, search, onChangeSearch, onNewZone, onOpenMenu, ...listProps }) {
  const { t } = useTranslation('zones');
  const { bottomInset } = useLayout();
  const { screenHeight, offsetsByPosition } = useSheetOffsets();
  const { gesture, translateY, isSettled, isDisplaced } = useSheetDrag({
    offsetsByPosition,
    position,
    onChangePosition,
  });
  const { zones, depthMap } = listProps;
  const isRaised = position === 'raised';
  // At rest the sheet ends where the screen does, so that the end of the list can scroll into view.
  const height = isSettled ? screenHeight - offsetsByPosition[position] : screenHeight;

  function togglePosition() {
    // The release that ends a drag can also count as a press.
    if (!isDisplaced) {
      onChangePosition(position === 'half' ? 'raised' : 'half');
    }
  }

  return (
    <Animated.View style={[styles.sheet, { height, transform: [{ translateY }] }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <ZoneSheetHeader
            zones={zones}
            isRaised={isRaised}
            onToggle={togglePosition}
            onNewZone={onNewZone}
            onOpenMenu={onOpenMenu}
          />
        </View>
      </GestureDetector>
      {position === 'half' && depthMap && <DepthLegend depthMap={depthMap} style={styles.aboveList} />}
      {isRaised && zones.length > 0 && (
        <SearchField
          label={t('list.search', { count: zones.length })}
          value={search}
          onChangeText={onChangeSearch}
          style={styles.aboveList}
        />
      )}
      {zones.length === 0 ? (
        <NoZones />
      ) : (
        <ZoneList search={isRaised ? search : ''} bottomPadding={bottomInset} {...listProps} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderTopLeftRadius: RADIUS.canvas,
    borderTopRightRadius: RADIUS.canvas,
    backgroundColor: PALETTE.canvas,
    ...ELEVATION.floating,
  },
  handle: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: PALETTE.textMuted,
    opacity: 0.5,
  },
  aboveList: { marginHorizontal: SPACE.lg, marginTop: SPACE.xs, marginBottom: SPACE.sm },
});
