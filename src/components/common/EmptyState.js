import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** `action` holds the props of an ActionButton. */
export function EmptyState({ icon, tone, title, message, action, style }) {
  return (
    <View style={[styles.container, style]}>
      <IconTile name={icon} tone={tone} size={64} />
      <AppText variant="title" align="center" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textMuted" align="center" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <ActionButton style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xxl },
  text: { width: '100%', maxWidth: 400 },
  action: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xxl },
});
