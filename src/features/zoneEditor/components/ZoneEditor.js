import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SplitView } from '../../../components/common/SplitView';
import { useAdapters } from '../../../hooks/useAdapters';
import { useLayout } from '../../../hooks/useLayout';
import { useZoneForm } from '../hooks/useZoneForm';
import { DetailsPage } from './DetailsPage';
import { PhoneSteps } from './PhoneSteps';
import { TracingMap } from './TracingMap';

export function ZoneEditor({ zoneId, storedZone, zones, draft, camera }) {
  const { t } = useTranslation('zoneEditor');
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { randomUUID } = useAdapters();
  const [recordId] = useState(() => storedZone?.id ?? randomUUID());
  const otherZones = useMemo(
    () => zones.filter((zone) => zone.status === 'active' && zone.id !== recordId),
    [zones, recordId],
  );
  const { form, isSaving } = useZoneForm({ zoneId, recordId, storedZone, otherZones, draft });
  const title = t(storedZone ? 'editTitle' : 'newTitle');
  const pageProps = { title, form, isSaving, otherZones, onClose: navigation.goBack };

  if (!isTablet) {
    return <PhoneSteps {...pageProps} camera={camera} />;
  }
  return (
    <SplitView panel={<DetailsPage {...pageProps} />}>
      <TracingMap otherZones={otherZones} camera={camera} />
    </SplitView>
  );
}
