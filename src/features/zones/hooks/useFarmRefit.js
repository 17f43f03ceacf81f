import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Fits the map to the farm when the zone count changes: a new zone can lie outside the view, a removed one fill it. */
export function useFarmRefit(mapRef, zones) {
  const previousZoneCount = useRef(zones.length);
  useFocusEffect(
    useCallback(() => {
      if (zones.length !== previousZoneCount.current) {
        mapRef.current.fitToZones(zones);
      }
      previousZoneCount.current = zones.length;
    }, [mapRef, zones]),
  );
}
