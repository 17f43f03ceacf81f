import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../hooks/useDialog';
import { useSession } from './useSession';

/** Returns a function that says what happens to unsent work, and signs out if the user confirms. */
export function useSignOutPrompt() {
  const { t } = useTranslation('auth');
  const { confirmAction } = useDialog();
  const { hasUnsentWork, signOut } = useSession();

  return async function promptSignOut() {
    const message = t((await hasUnsentWork()) ? 'signOut.unsentMessage' : 'signOut.message');
    if (await confirmAction({ title: t('signOut.title'), message, confirmLabel: t('signOut.action') })) {
      await signOut();
    }
  };
}
