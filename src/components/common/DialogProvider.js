import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DialogContext } from '../../hooks/useDialog';
import { Dialog } from './Dialog';

/** Provides useDialog. Dialogs that are requested while one is open wait their turn. */
export function DialogProvider({ children }) {
  const { t } = useTranslation();
  const [queue, setQueue] = useState([]);

  const dialogs = useMemo(() => {
    function openDialog(dialogProps) {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        function onClose(value) {
          setQueue((current) => current.filter((dialog) => dialog.onClose !== onClose));
          resolve(value);
        }
        setQueue((current) => [...current, { ...dialogProps, onClose }]);
      });
    }

    async function confirmAction({ confirmLabel, cancelLabel = t('actions.cancel'), isDestructive, ...dialogProps }) {
      const buttons = [
        { value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
        { value: false, label: cancelLabel, variant: 'neutral' },
      ];
      return (await openDialog({ ...dialogProps, buttons })) === true;
    }

    function showMessage(dialogProps) {
      return openDialog({ ...dialogProps, buttons: [{ value: null, label: t('actions.ok') }] });
    }

    return { chooseOption: openDialog, confirmAction, showMessage };
  }, [t]);

  return (
    <DialogContext value={dialogs}>
      <View aria-hidden={queue.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {queue.length > 0 && <Dialog {...queue[0]} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
