import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SidePanel } from '../../../components/common/SidePanel';
import { GoToCoordinatesSheet } from '../../../components/map/GoToCoordinatesSheet';
import { useBackButton } from '../../../hooks/useBackButton';
import { useLayout } from '../../../hooks/useLayout';
import { ZoneDetail } from '../components/ZoneDetail';
import { ZoneMap } from '../components/ZoneMap';
import { ZonePanel } from '../components/ZonePanel';
import { ZoneSheet } from '../components/ZoneSheet';
import { useFarmRefit } from '../hooks/useFarmRefit';
import { useSheetOffsets } from '../hooks/useSheetOffsets';
import { useZoneColors } from '../hooks/useZoneColors';
import { useActiveZones } from '../hooks/useZones';
import { useZoneSelection } from '../hooks/useZoneSelection';
import { useZonesMenu } from '../hooks/useZonesMenu';

export function ZonesMapScreen() {
  const zonesQuery = useActiveZones();
  return zonesQuery.data ? <ZonesOverview zones={zonesQuery.data} /> : <QueryFallback queries={[zonesQuery]} />;
}

function ZonesOverview({ zones }) {
  const navigation = useNavigation();
  const { isTablet, bottomInset } = useLayout();
  const mapRef = useRef(null);
  const [search, setSearch] = useState('');
  const [sheetPosition, setSheetPosition] = useState('half');
  const [isDepthVisible, setIsDepthVisible] = useState(false);
  const [isCoordinatesSheetVisible, setIsCoordinatesSheetVisible] = useState(false);

  const { screenHeight, offsetsByPosition } = useSheetOffsets();
  const { depthMap, getZoneFill } = useZoneColors(zones, isDepthVisible && zones.length > 0);
  const { selectedZone, openZone, closeZone } = useZoneSelection(mapRef, zones);
  const openMenu = useZonesMenu({ onGoToCoordinates: () => setIsCoordinatesSheetVisible(true) });
  useFarmRefit(mapRef, zones);
  useBackButton(!isTablet && sheetPosition === 'raised', () => setSheetPosition('half'));

  function showCoordinate(coordinate) {
    setSheetPosition('half');
    mapRef.current.moveTo(coordinate);
  }

  // A raised sheet hides the whole map, which keeps the padding of the half position meanwhile.
  const sheetHeight = screenHeight - Math.max(offsetsByPosition[sheetPosition], offsetsByPosition.half);
  const listProps = {
    zones,
    depthMap,
    search,
    onChangeSearch: setSearch,
    onZonePress: (zone) => openZone(zone, { isCameraFitted: true }),
    onNewZone: () => navigation.navigate('ZoneEditor', { camera: mapRef.current.getCamera() }),
    onOpenMenu: openMenu,
  };

  // Both layouts share one tree, so that a rotation does not reload the map.
  return (
    <View style={styles.screen}>
      {isTablet && (
        <SidePanel>
          {selectedZone ? (
            <ZoneDetail key={selectedZone.id} zone={selectedZone} onBack={closeZone} />
          ) : (
            <ZonePanel {...listProps} />
          )}
        </SidePanel>
      )}
      <ZoneMap
        ref={mapRef}
        zones={zones}
        selectedZoneId={selectedZone?.id}
        getZoneFill={getZoneFill}
        depthMap={depthMap}
        hasLegend={isTablet || sheetPosition === 'lowered'}
        coveredHeight={isTablet ? bottomInset : sheetHeight}
        onZonePress={(zone) => openZone(zone, { isCameraFitted: false })}
        onToggleDepth={() => setIsDepthVisible(!isDepthVisible)}
      />
      {!isTablet && <ZoneSheet position={sheetPosition} onChangePosition={setSheetPosition} {...listProps} />}
      <GoToCoordinatesSheet
        isVisible={isCoordinatesSheetVisible}
        onClose={() => setIsCoordinatesSheetVisible(false)}
        onSubmit={showCoordinate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
});
