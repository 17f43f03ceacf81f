import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { useLeaveWhenDeleted } from '../../archive/hooks/useLeaveWhenDeleted';
import { useSeasonTotalsByPump } from '../../reports/hooks/useSeasonTotals';
import { PumpDetail } from '../components/PumpDetail';
import { usePumps } from '../hooks/usePumps';

export function PumpDetailScreen({ navigation, route }) {
  const { t } = useTranslation('pumps');
  const { pumpId } = route.params;
  const pumpsQuery = usePumps();
  const seasonQuery = useSeasonTotalsByPump();
  const pump = pumpsQuery.data?.find(({ id }) => id === pumpId);
  useLeaveWhenDeleted(pumpsQuery.isSuccess && !pump);

  return (
    <Page
      title={pump?.name}
      onBack={navigation.goBack}
      action={{
        icon: 'pencil-outline',
        label: t('edit'),
        onPress: () => navigation.navigate('PumpEditor', { pumpId }),
      }}
    >
      {pump && seasonQuery.data ? (
        <PumpDetail pump={pump} season={seasonQuery.data} />
      ) : (
        <QueryFallback queries={[pumpsQuery, seasonQuery]} />
      )}
    </Page>
  );
}
