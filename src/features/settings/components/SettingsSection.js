import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';

export function SettingsSection({ title, detail, children }) {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} detail={detail} />
      <Surface style={styles.rows}>{children}</Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  rows: { paddingVertical: SPACE.xs },
});
