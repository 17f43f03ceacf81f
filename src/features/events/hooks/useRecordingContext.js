import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFarm } from '../../../hooks/useFarm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { getRecordingTarget, listSelectablePumps } from '../../../services/database/recordingQueries';

/**
 * Loads what the event and run forms need besides their values. `context` is `null` while `queries` load, and when
 * `isTargetMissing` because the zone, event or run has been deleted. `context.selectZone(zone)` replaces its `zone`.
 */
export function useRecordingContext({ zoneId, eventId, runId, isRepeat = false }) {
  const { randomUUID } = useAdapters();
  const { decimalSeparator } = useFormatters();
  const farm = useFarm();
  const now = useNow();
  const [newId] = useState(() => randomUUID());
  const [selectedZone, selectZone] = useState(null);

  // Read once for each opening of the screen, so that a pull cannot replace the record under the user's edits.
  const targetQuery = useDatabaseQuery({
    queryKey: ['recordingTarget', newId],
    tables: [],
    queryFn: (database) => getRecordingTarget(database, { zoneId, eventId, runId }),
    gcTime: 0,
  });
  const target = targetQuery.data;
  const storedRecord = target?.event ?? target?.run;
  const zone = selectedZone ?? target?.zone;
  const storedPumpId = storedRecord && storedRecord.zoneId === zone.id ? storedRecord.pumpId : null;

  const pumpsQuery = useDatabaseQuery({
    queryKey: ['selectablePumps', newId, zone?.id],
    tables: ['pump', 'zonePump', 'irrigationEvent'],
    queryFn: (database) => listSelectablePumps(database, { zoneId: zone.id, storedPumpId }),
    enabled: Boolean(target),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const pumps = pumpsQuery.data;
  const id = storedRecord?.id ?? newId;

  return {
    context: pumps ? { ...target, id, zone, selectZone, pumps, farm, isRepeat, now, decimalSeparator } : null,
    isTargetMissing: target === null,
    queries: [targetQuery, pumpsQuery],
  };
}
