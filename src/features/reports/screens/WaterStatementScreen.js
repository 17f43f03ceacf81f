import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { usePumps } from '../../pumps/hooks/usePumps';
import { useWaterSources } from '../../waterSources/hooks/useWaterSources';
import { StatementPage } from '../components/StatementPage';
import { getRecordName } from '../tableText';

/** Lists what a statement can be for, as options that also hold their `waterSource` and `pump`. */
function listSubjects(waterSources, pumps, t) {
  return [
    ...waterSources.map((waterSource) => ({
      value: waterSource.id,
      label: [waterSource.name, waterSource.licenseNumber].filter(Boolean).join(' · '),
      description: t('csv.waterSource'),
      waterSource,
    })),
    ...pumps.map((pump) => ({
      value: pump.id,
      label: getRecordName(pump, t),
      description: t('csv.pump'),
      waterSource: waterSources.find(({ id }) => id === pump.waterSourceId),
      pump,
    })),
  ];
}

export function WaterStatementScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const sourcesQuery = useWaterSources();
  const pumpsQuery = usePumps();
  const pageProps = { title: t('statement.title'), onBack: navigation.goBack };

  if (!sourcesQuery.data || !pumpsQuery.data) {
    return (
      <Page {...pageProps}>
        <QueryFallback queries={[sourcesQuery, pumpsQuery]} />
      </Page>
    );
  }
  const subjects = listSubjects(sourcesQuery.data, pumpsQuery.data, t);
  if (subjects.length === 0) {
    return (
      <Page {...pageProps}>
        <EmptyState icon="waves" title={t('statement.empty.title')} message={t('statement.empty.message')} />
      </Page>
    );
  }
  return (
    <StatementPage
      subjects={subjects}
      initialSubjectId={route.params?.pumpId ?? route.params?.waterSourceId}
      {...pageProps}
    />
  );
}
