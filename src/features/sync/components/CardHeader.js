import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconTile } from '../../../components/common/IconTile';
import { SPACE } from '../../../constants/metrics';

/** An icon tile beside a title and its non-empty `details`, followed by a `trailing` element. */
export function CardHeader({ icon, tone, title, details, trailing }) {
  return (
    <View style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {details.filter(Boolean).map((detail) => (
          <AppText key={detail} variant="detail" color="textMuted">
            {detail}
          </AppText>
        ))}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
