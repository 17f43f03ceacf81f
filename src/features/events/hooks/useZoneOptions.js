import { ZoneThumbnail } from '../../../components/map/ZoneThumbnail';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeZone } from '../../zones/describeZone';
import { useActiveZones } from '../../zones/hooks/useZones';

/** Returns the query of the active zones, and those zones as the `options` of an OptionList. */
export function useZoneOptions() {
  const { formatArea } = useFormatters();
  const zonesQuery = useActiveZones();
  const options = (zonesQuery.data ?? []).map((zone) => ({
    value: zone.id,
    label: zone.name,
    description: describeZone(zone, formatArea),
    leading: <ZoneThumbnail zone={zone} />,
  }));
  return { zonesQuery, options };
}
