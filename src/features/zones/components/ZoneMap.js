import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { FarmMap } from '../../../components/map/FarmMap';
import { ELEVATION, SIZE, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useLayout } from '../../../hooks/useLayout';
import { SyncPill } from '../../sync/components/SyncPill';
import { DepthLegend } from './DepthLegend';

/** A FarmMap with the sync status, the depth switch and its legend. Other views hide its bottom `coveredHeight`. */
export function ZoneMap({ depthMap, hasLegend, coveredHeight, onToggleDepth, ...mapProps }) {
  const { t } = useTranslation('zones');
  const { insets } = useLayout();
  const [legendHeight, setLegendHeight] = useState(0);
  const isLegendVisible = hasLegend && depthMap !== null;
  const toolbarTop = insets.top + SPACE.lg;
  const padding = { top: toolbarTop + SIZE.touchTarget, bottom: coveredHeight + (isLegendVisible ? legendHeight : 0) };

  return (
    <View style={styles.container}>
      <FarmMap padding={padding} {...mapProps} />
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={[styles.toolbar, { top: toolbarTop, marginRight: insets.right }]}>
        <View style={styles.syncStatus}>
          <SyncPill />
        </View>
        {mapProps.zones.length > 0 && (
          <IconButton
            role="switch"
            aria-checked={Boolean(depthMap)}
            variant={depthMap ? 'water' : 'floating'}
            icon={depthMap ? 'layers' : 'layers-outline'}
            label={t('depthMap.toggle')}
            onPress={onToggleDepth}
            style={ELEVATION.floating}
          />
        )}
      </View>
      {isLegendVisible && (
        <View
          onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
          style={[styles.legendRow, { bottom: coveredHeight }]}
        >
          <DepthLegend depthMap={depthMap} style={styles.legend} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The status bar's white text would be unreadable on a map without imagery.
  statusBarScrim: { position: 'absolute', width: '100%', backgroundColor: PALETTE.scrim, pointerEvents: 'none' },
  toolbar: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg + SIZE.touchTarget + SPACE.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  syncStatus: { flexShrink: 1 },
  legend: { width: '100%', maxWidth: SIZE.maxSheetWidth, ...ELEVATION.floating },
  legendRow: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    paddingBottom: SPACE.sm,
    pointerEvents: 'none',
  },
});
