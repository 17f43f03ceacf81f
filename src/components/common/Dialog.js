import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useAdapters } from '../../hooks/useAdapters';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { SheetFrame } from './SheetFrame';

/**
 * Shows a message with `options` as rows and `buttons` under them, and calls `onClose` with the pressed value or `null`.
 * It is an overlay, not a Modal, because iOS cannot present a share sheet or a picker while a Modal is being dismissed.
 */
export function Dialog({ title, message, options = [], buttons = [], onClose }) {
  const { backButton } = useAdapters();

  useEffect(() => backButton.intercept(() => onClose(null)), [backButton, onClose]);

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <SheetFrame title={title} onClose={() => onClose(null)}>
        <ScrollView style={styles.body}>
          {Boolean(message) && (
            <AppText color="textMuted" style={styles.message}>
              {message}
            </AppText>
          )}
          {options.map(({ value, ...rowProps }, index) => (
            <ListRow
              key={rowProps.label}
              hasDivider={index < options.length - 1}
              onPress={() => onClose(value)}
              {...rowProps}
            />
          ))}
        </ScrollView>
        {buttons.map(({ value, ...buttonProps }) => (
          <ActionButton key={buttonProps.label} onPress={() => onClose(value)} {...buttonProps} />
        ))}
      </SheetFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 0 },
  message: { marginBottom: SPACE.md },
});
