import { useTranslation } from 'react-i18next';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDialog } from '../../../hooks/useDialog';
import { useToast } from '../../../hooks/useToast';
import { cancelRun } from '../../../services/database/activeRunRepository';

/** Returns a function that cancels the run with `runId` after a confirmation. */
export function useCancelRun({ onCancelled } = {}) {
  const { t } = useTranslation('events');
  const { confirmAction } = useDialog();
  const { showSuccess } = useToast();
  const { mutate } = useDatabaseMutation(cancelRun, {
    onSuccess() {
      showSuccess(t('cancelRun.done'));
      onCancelled?.();
    },
  });

  return async function confirmAndCancelRun(runId) {
    const isConfirmed = await confirmAction({
      title: t('cancelRun.title'),
      message: t('cancelRun.message'),
      confirmLabel: t('cancelRun.action'),
      cancelLabel: t('cancelRun.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(runId);
    }
  };
}
