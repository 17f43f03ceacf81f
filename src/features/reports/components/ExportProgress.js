import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { ProgressStatus } from '../../boundaryFiles/components/ProgressStatus';

export function ExportProgress({ fraction }) {
  const { t } = useTranslation('reports');
  return (
    <Surface style={styles.card}>
      <ProgressStatus label={t('export.progress')} fraction={fraction} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: SPACE.sm, left: SPACE.sm, right: SPACE.sm, paddingVertical: SPACE.sm },
});
