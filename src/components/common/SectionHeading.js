import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

/** A section's title, followed by `detail` text or by a link: `action` is `{ label, onPress }`. */
export function SectionHeading({ title, detail, action, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="bodyStrong" style={styles.text}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="detail" color="textMuted" style={styles.text}>
          {detail}
        </AppText>
      )}
      {action && <ActionButton variant="link" style={styles.link} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  text: { maxWidth: '100%' },
  link: { marginVertical: -SPACE.md },
});
