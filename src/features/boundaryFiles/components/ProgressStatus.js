import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SIZE, SPACE } from '../../../constants/metrics';

/** Replaces a footer's button while its task runs. */
export function ProgressStatus({ label, fraction }) {
  return (
    <View style={styles.container}>
      <AppText variant="label" aria-live="polite" numberOfLines={2}>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} tone="green" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: SIZE.control, justifyContent: 'center', gap: SPACE.sm },
});
