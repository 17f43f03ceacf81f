import { useTranslation } from 'react-i18next';
import { buildGeoJson, buildKml } from '../../../domain/boundaryFiles/exportZones';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDialog } from '../../../hooks/useDialog';
import { useFarm } from '../../../hooks/useFarm';
import { useToast } from '../../../hooks/useToast';
import { reportError } from '../../../services/crashReporting/reportError';
import { listZones } from '../../../services/database/zoneRepository';

const FORMATS = [
  { extension: 'kml', icon: 'earth', mimeType: 'application/vnd.google-earth.kml+xml', buildText: buildKml },
  { extension: 'geojson', icon: 'code-json', mimeType: 'application/geo+json', buildText: buildGeoJson },
];

/** Returns a function that asks for a format and opens the share sheet with every zone in one file. */
export function useZoneExport() {
  const { t } = useTranslation('boundaryFiles');
  const { crashReporter, sharing } = useAdapters();
  const { chooseOption, showMessage } = useDialog();
  const { showError } = useToast();
  const database = useDatabase();
  const farm = useFarm();

  function chooseFormat(zones) {
    const archivedCount = zones.filter((zone) => zone.status === 'archived').length;
    return chooseOption({
      title: t('export.title', { count: zones.length }),
      message: archivedCount > 0 ? t('export.includesArchived', { count: archivedCount }) : null,
      options: FORMATS.map((format) => ({
        value: format,
        icon: format.icon,
        label: t(`export.${format.extension}`),
        description: t(`formats.${format.extension}.description`),
      })),
    });
  }

  async function shareZones() {
    const zones = await listZones(database);
    if (zones.length === 0) {
      await showMessage({ title: t('export.empty.title'), message: t('export.empty.message') });
      return;
    }
    const format = await chooseFormat(zones);
    if (format) {
      await sharing.shareTextFile({
        fileName: `${t('export.fileName')}.${format.extension}`,
        mimeType: format.mimeType,
        text: format.buildText(zones, farm.name),
      });
    }
  }

  return () =>
    shareZones().catch((error) => {
      reportError(crashReporter, error, 'zoneExport');
      showError(t('shareFailed'));
    });
}
