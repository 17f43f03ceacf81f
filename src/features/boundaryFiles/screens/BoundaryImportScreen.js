import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { useZones } from '../../zones/hooks/useZones';
import { FileChooser } from '../components/FileChooser';
import { ImportPreview } from '../components/ImportPreview';
import { useBoundaryFile } from '../hooks/useBoundaryFile';

export function BoundaryImportScreen({ navigation }) {
  const { t } = useTranslation('boundaryFiles');
  const zonesQuery = useZones();
  const file = useBoundaryFile();

  if (zonesQuery.data && file.content?.candidates.length > 0) {
    return <ImportPreview file={file} zones={zonesQuery.data} onClose={() => navigation.goBack()} />;
  }
  return (
    <Page title={t('title')} onClose={() => navigation.goBack()}>
      {zonesQuery.data ? <FileChooser file={file} /> : <QueryFallback queries={[zonesQuery]} />}
    </Page>
  );
}
