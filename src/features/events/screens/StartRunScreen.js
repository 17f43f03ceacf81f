import { useTranslation } from 'react-i18next';
import { RecordingLoader } from '../components/RecordingLoader';
import { RunForm } from '../components/RunForm';

export function StartRunScreen({ route: { params } }) {
  const { t } = useTranslation('events');
  return <RecordingLoader key={params.zoneId} Form={RunForm} title={t('startRun.title')} params={params} />;
}
