import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { useLeaveWhenDeleted } from '../../archive/hooks/useLeaveWhenDeleted';
import { ZoneDetail } from '../components/ZoneDetail';
import { useZone } from '../hooks/useZones';

export function ZoneDetailScreen({ navigation, route }) {
  const zoneQuery = useZone(route.params.zoneId);
  useLeaveWhenDeleted(zoneQuery.data === null);

  if (!zoneQuery.data) {
    return (
      <Page onBack={navigation.goBack}>
        <QueryFallback queries={[zoneQuery]} />
      </Page>
    );
  }
  return <ZoneDetail zone={zoneQuery.data} onBack={navigation.goBack} />;
}
