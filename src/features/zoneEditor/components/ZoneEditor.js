import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/useAdapters';
import { useZoneForm } from '../hooks/useZoneForm';
import { ZoneEditorLayout } from './ZoneEditorLayout';

export function ZoneEditor({ zoneId, storedZone, zones, draft, camera }) {
  const { t } = useTranslation('zoneEditor');
  const navigation = useNavigation();
  const { randomUUID } = useAdapters();
  const [recordId] = useState(() => storedZone?.id ?? randomUUID());
  const otherZones = useMemo(
    () => zones.filter((zone) => zone.status === 'active' && zone.id !== recordId),
    [zones, recordId],
  );
  const { form, isSaving } = useZoneForm({ zoneId, recordId, storedZone, otherZones, draft });

  return (
    <ZoneEditorLayout
      title={t(storedZone ? 'editTitle' : 'newTitle')}
      form={form}
      isSaving={isSaving}
      otherZones={otherZones}
      camera={camera}
      onClose={navigation.goBack}
    />
  );
}
