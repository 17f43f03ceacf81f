import { useTranslation } from 'react-i18next';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useToast } from '../../../hooks/useToast';
import { restoreEvent } from '../../../services/database/restoreEvent';

/** Returns the mutation that restores a deleted event or an earlier version of one. */
export function useEventRestore() {
  const { t } = useTranslation('log');
  const { showSuccess } = useToast();
  return useDatabaseMutation(restoreEvent, { onSuccess: () => showSuccess(t('restore.done')) });
}
