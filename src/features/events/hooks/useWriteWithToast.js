import { useTranslation } from 'react-i18next';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useToast } from '../../../hooks/useToast';

/**
 * Returns a function that runs `write(transaction)`, shows `message` in a toast, and resolves to whether it succeeded.
 * With `undoWrite(transaction)`, the toast offers Undo.
 */
export function useWriteWithToast() {
  const { t } = useTranslation('events');
  const { showSuccess } = useToast();
  const { mutateAsync } = useDatabaseMutation((transaction, write) => write(transaction));

  return async function writeWithToast({ write, message, undoWrite }) {
    try {
      await mutateAsync(write);
    } catch {
      // useDatabaseMutation has shown and reported the error.
      return false;
    }
    const undo = () => writeWithToast({ write: undoWrite, message: t('editor.undone') });
    showSuccess(message, undoWrite && { label: t('actions.undo'), onPress: undo });
    return true;
  };
}
