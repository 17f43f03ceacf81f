import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { usePumps } from '../../pumps/hooks/usePumps';
import { WaterSourceForm } from '../components/WaterSourceForm';
import { useWaterSources } from '../hooks/useWaterSources';

export function WaterSourceEditorScreen({ navigation, route }) {
  const { t } = useTranslation('waterSources');
  const sourcesQuery = useWaterSources();
  const pumpsQuery = usePumps();
  const waterSourceId = route.params?.waterSourceId;
  const pageProps = { title: t(waterSourceId ? 'editor.editTitle' : 'editor.newTitle'), onClose: navigation.goBack };

  if (!sourcesQuery.data || !pumpsQuery.data) {
    return (
      <Page {...pageProps}>
        <QueryFallback queries={[sourcesQuery, pumpsQuery]} />
      </Page>
    );
  }
  return (
    <WaterSourceForm
      waterSourceId={waterSourceId}
      waterSources={sourcesQuery.data}
      pumps={pumpsQuery.data}
      {...pageProps}
    />
  );
}
