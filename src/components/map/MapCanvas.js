import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { useAdapters } from '../../hooks/useAdapters';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from '../common/IconButton';
import { createCoordinateTarget } from './cameraTargets';
import { FindFarmCard } from './FindFarmCard';
import { GoToCoordinatesSheet } from './GoToCoordinatesSheet';
import { MapFailureNotice } from './MapFailureNotice';

const CONTROLS_WIDTH = SPACE.lg + SIZE.touchTarget + SPACE.sm;

/**
 * Draws the `map` from useMap with its buttons and status messages. `polygons`, `lines`, `labels` and `onPress` go to
 * the MapView adapter. `overlay` is content positioned with `map.projection`. `fitAction` is `{ label, onPress }`; a
 * map without one has nothing to show yet, and offers ways to find the farm.
 */
export function MapCanvas({
  map,
  overlay,
  fitAction,
  hasCoordinatesButton = false,
  controlsTop,
  messagesTop = controlsTop,
  messages,
  ...drawingProps
}) {
  const { t } = useTranslation('map');
  const { MapView } = useAdapters();
  const { insets } = useLayout();
  const [isCoordinatesSheetVisible, setIsCoordinatesSheetVisible] = useState(false);
  const openCoordinatesSheet = () => setIsCoordinatesSheetVisible(true);
  const isFindingFarm = !fitAction && map.isZoomedOut && map.status === 'loaded';

  return (
    <View style={styles.container}>
      <MapView
        key={map.attempt}
        isUserLocationVisible={map.location.permission === 'granted'}
        onLoad={map.markLoaded}
        {...map.cameraProps}
        {...drawingProps}
      />
      <Animated.View style={[styles.overlay, map.overlayStyle]}>{overlay}</Animated.View>

      {isFindingFarm ? (
        <View style={[styles.messages, { top: messagesTop, right: SPACE.lg + insets.right }]}>
          <FindFarmCard location={map.location} onLocate={map.centerOnUser} onEnterCoordinates={openCoordinatesSheet} />
        </View>
      ) : (
        <>
          <View style={[styles.messages, { top: messagesTop, right: CONTROLS_WIDTH + insets.right }]}>
            {map.status === 'failed' && <MapFailureNotice isOnline={map.isOnline} onRetry={map.retryLoad} />}
            {messages}
          </View>
          <View style={[styles.controls, { top: controlsTop, right: SPACE.lg + insets.right }]}>
            {map.location.isAvailable && (
              <IconButton
                variant="floating"
                icon={map.location.isLocating ? 'crosshairs' : 'crosshairs-gps'}
                label={t('centerOnMe')}
                aria-busy={map.location.isLocating}
                onPress={map.centerOnUser}
              />
            )}
            {fitAction && <IconButton variant="floating" icon="fit-to-screen-outline" {...fitAction} />}
            {hasCoordinatesButton && (
              <IconButton
                variant="floating"
                icon="map-marker-outline"
                label={t('coordinates.title')}
                onPress={openCoordinatesSheet}
              />
            )}
          </View>
        </>
      )}

      <GoToCoordinatesSheet
        isVisible={isCoordinatesSheetVisible}
        onClose={() => setIsCoordinatesSheetVisible(false)}
        onSubmit={(coordinate) => map.showTarget(createCoordinateTarget(coordinate))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: PALETTE.mapBackground },
  overlay: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'box-none' },
  messages: { position: 'absolute', left: SPACE.lg, alignItems: 'center', gap: SPACE.sm, pointerEvents: 'box-none' },
  controls: { position: 'absolute', gap: SPACE.md, pointerEvents: 'box-none' },
});
