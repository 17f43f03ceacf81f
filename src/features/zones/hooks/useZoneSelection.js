import { useNavigation, useRoute } from '@react-navigation/native';
import { useBackButton } from '../../../hooks/useBackButton';
import { useLayout } from '../../../hooks/useLayout';

/**
 * Opens a zone's detail: as `selectedZone` for a tablet's panel, and as a screen on a phone. With `isCameraFitted`, a
 * tablet's map zooms to the zone, and back to the farm when the zone is closed.
 */
export function useZoneSelection(mapRef, zones) {
  const navigation = useNavigation();
  const { params: selection = {} } = useRoute();
  const { isTablet } = useLayout();
  const selectedZone = isTablet ? zones.find((zone) => zone.id === selection.zoneId) : undefined;

  function openZone(zone, { isCameraFitted }) {
    if (!isTablet) {
      navigation.navigate('ZoneDetail', { zoneId: zone.id });
      return;
    }
    navigation.setParams({ zoneId: zone.id, isCameraFitted });
    if (isCameraFitted) {
      mapRef.current.fitToZones([zone]);
    }
  }

  function closeZone() {
    navigation.setParams({ zoneId: null });
    if (selection.isCameraFitted) {
      mapRef.current.fitToZones(zones);
    }
  }

  useBackButton(Boolean(selectedZone), closeZone);

  return { selectedZone, openZone, closeZone };
}
