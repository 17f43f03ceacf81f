import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../hooks/useDialog';
import { useZoneExport } from '../../boundaryFiles/hooks/useZoneExport';

/** Returns a function that opens the zone list's menu. */
export function useZonesMenu({ onGoToCoordinates }) {
  const { t } = useTranslation('zones');
  const navigation = useNavigation();
  const { chooseOption } = useDialog();
  const exportZones = useZoneExport();

  const buildOption = (key, icon, runAction) => ({
    value: runAction,
    icon,
    label: t(`menu.${key}.label`),
    description: t(`menu.${key}.description`),
  });

  return async function openMenu() {
    const options = [
      buildOption('coordinates', 'map-marker-outline', onGoToCoordinates),
      buildOption('import', 'file-import-outline', () => navigation.navigate('BoundaryImport')),
      buildOption('export', 'export-variant', exportZones),
      buildOption('archived', 'archive-outline', () => navigation.navigate('ArchivedZones')),
    ];
    const runAction = await chooseOption({ title: t('tabs.zones'), options });
    await runAction?.();
  };
}
