import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Fits the map to the farm after zones were added, since a traced or imported zone can lie outside the view. */
export function useFitToAddedZones(mapRef, zones) {
  const previousZoneCount = useRef(zones.length);
  useFocusEffect(
    useCallback(() => {
      if (zones.length > previousZoneCount.current) {
        mapRef.current.fitToZones(zones);
      }
      previousZoneCount.current = zones.length;
    }, [mapRef, zones]),
  );
}
