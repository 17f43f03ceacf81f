import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from './useDialog';

/** Asks before the user leaves a screen while `hasChanges`. Returns `disableGuard`, to call before leaving after a save. */
export function useDiscardGuard(hasChanges, { onDiscard } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const isDisabled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDisabled.current) {
      navigation.dispatch(data.action);
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
