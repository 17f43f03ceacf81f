import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DialogContext } from '../../hooks/useDialog';
import { Dialog } from './Dialog';

/** Provides useDialog. Dialogs that are requested while one is open are queued. */
export function DialogProvider({ children }) {
  const { t } = useTranslation();
  const [queue, setQueue] = useState([]);
  const queuedTitles = useRef(new Set());

  const dialogs = useMemo(() => {
    async function openDialog(dialogProps) {
      // A double tap requests the same dialog twice.
      if (queuedTitles.current.has(dialogProps.title)) {
        return null;
      }
      queuedTitles.current.add(dialogProps.title);
      Keyboard.dismiss();
      return new Promise((resolve) => {
        function onClose(value) {
          queuedTitles.current.delete(dialogProps.title);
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
