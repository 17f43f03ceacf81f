import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';

export function LoadingState() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} size="large" color={PALETTE.green} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACE.section },
});
