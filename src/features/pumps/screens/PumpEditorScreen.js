import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { useWaterSources } from '../../waterSources/hooks/useWaterSources';
import { useActiveZones } from '../../zones/hooks/useZones';
import { PumpForm } from '../components/PumpForm';
import { useAssignedZoneIds, usePumps } from '../hooks/usePumps';

export function PumpEditorScreen({ navigation, route }) {
  const { t } = useTranslation('pumps');
  const { pumpId, zoneId } = route.params ?? {};
  const title = t(pumpId ? 'edit' : 'editor.newTitle');
  const queries = [usePumps(), useAssignedZoneIds(pumpId), useActiveZones(), useWaterSources()];
  const [pumps, assignedZoneIds, zones, waterSources] = queries.map((query) => query.data);

  if (!queries.every((query) => query.data)) {
    return (
      <Page title={title} background="card" onClose={navigation.goBack}>
        <QueryFallback queries={queries} />
      </Page>
    );
  }
  return (
    <PumpForm
      title={title}
      pumpId={pumpId}
      presetZoneId={zoneId}
      pumps={pumps}
      assignedZoneIds={assignedZoneIds}
      zones={zones}
      waterSources={waterSources}
    />
  );
}
