import { useTranslation } from 'react-i18next';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useToast } from '../../../hooks/useToast';
import { saveRecord } from '../../../services/database/records';

export function useSaveFarm() {
  const { t } = useTranslation('farm');
  const { showSuccess } = useToast();
  return useDatabaseMutation((transaction, farm) => saveRecord(transaction, 'farm', farm), {
    onSuccess: () => showSuccess(t('saved')),
  });
}
