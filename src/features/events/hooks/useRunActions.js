import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../hooks/useDialog';
import * as runRepository from '../../../services/database/activeRunRepository';
import { useWriteWithToast } from './useWriteWithToast';

/** Each action resolves to whether it changed the database. */
export function useRunActions() {
  const { t } = useTranslation('events');
  const { confirmAction } = useDialog();
  const writeWithToast = useWriteWithToast();

  function startRun({ run, zone, draft }) {
    return writeWithToast({
      write: (transaction) => runRepository.startRun(transaction, run, draft),
      undoWrite: (transaction) => runRepository.cancelRun(transaction, run.id),
      message: t('run.title', { zoneName: zone.name }),
    });
  }

  async function cancelRun(run) {
    const isConfirmed = await confirmAction({
      title: t('cancelRun.title'),
      message: t('cancelRun.message'),
      confirmLabel: t('cancelRun.action'),
      cancelLabel: t('cancelRun.keep'),
      isDestructive: true,
    });
    const write = (transaction) => runRepository.cancelRun(transaction, run.id);
    return isConfirmed && writeWithToast({ write, message: t('cancelRun.done') });
  }

  return { startRun, cancelRun };
}
