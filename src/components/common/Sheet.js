import { Modal } from 'react-native';
import { SheetFrame } from './SheetFrame';

/** A modal panel for a small form or list. It covers dialogs and toasts, so close it before showing one. */
export function Sheet({ isVisible, title, onClose, children }) {
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetFrame title={title} onClose={onClose}>
        {children}
      </SheetFrame>
    </Modal>
  );
}
