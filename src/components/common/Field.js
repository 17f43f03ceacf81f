import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }) {
  return (
    <View role="alert" accessible aria-live="polite" style={styles.error}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <AppText variant="detail" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** Puts a label above a control, and its error or hint under it. */
export function Field({ label, isOptional = false, hint, error, style, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="label">
          {label}
          {isOptional && <AppText variant="detail" color="textMuted">{` ${t('optional')}`}</AppText>}
        </AppText>
      )}
      {children}
      {Boolean(error) && <FieldError message={error} />}
      {!error && Boolean(hint) && (
        <AppText variant="detail" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const fieldBoxStyles = StyleSheet.create({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: PALETTE.canvas,
  },
  focused: { borderColor: PALETTE.green },
  invalid: { borderColor: PALETTE.error },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: SPACE.xs },
  errorText: { flex: 1 },
});
