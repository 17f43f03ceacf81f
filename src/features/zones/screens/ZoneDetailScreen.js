import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { useLayout } from '../../../hooks/useLayout';
import { useLeaveWhenDeleted } from '../../archive/hooks/useLeaveWhenDeleted';
import { ZoneDetail } from '../components/ZoneDetail';
import { useZone } from '../hooks/useZones';

export function ZoneDetailScreen({ navigation, route }) {
  const { zoneId } = route.params;
  const zoneQuery = useZone(zoneId);
  useLeaveWhenDeleted(zoneQuery.data === null);

  // A tablet shows an active zone beside the map. This screen gets one after a rotation, or from Zone Editor.
  const belongsInPanel = useLayout().isTablet && route.name === 'ZoneDetail' && zoneQuery.data?.status === 'active';
  useFocusEffect(
    useCallback(() => {
      if (belongsInPanel) {
        navigation.popTo('ZonesMap', { zoneId });
      }
    }, [belongsInPanel, navigation, zoneId]),
  );

  if (!zoneQuery.data) {
    return (
      <Page onBack={navigation.goBack}>
        <QueryFallback queries={[zoneQuery]} />
      </Page>
    );
  }
  return <ZoneDetail zone={zoneQuery.data} onBack={navigation.goBack} />;
}
