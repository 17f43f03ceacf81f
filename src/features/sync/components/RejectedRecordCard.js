import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { describeRejection } from '../describeRejection';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { RECORD_TYPES } from '../recordTypes';
import { CardHeader } from './CardHeader';

export function RejectedRecordCard({ change: { table, record, errors }, labels: { title, detail }, isClockAhead }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const promptDiscard = useDiscardPrompt();
  const { icon, getEditorRoute } = RECORD_TYPES[table];

  return (
    <Surface style={styles.card}>
      <CardHeader icon={icon} tone="error" title={title} details={[detail, record.deleted && t('rejected.deleted')]} />
      <AppText variant="detailStrong" color="error">
        {describeRejection(errors, { t, isClockAhead }).join(' ')}
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          variant="neutral"
          label={t('rejected.discard')}
          aria-label={`${t('rejected.discard')}: ${title}`}
          onPress={() => promptDiscard(table, record.id)}
          style={styles.action}
        />
        {!record.deleted && (
          <ActionButton
            variant="outline"
            label={t('actions.edit')}
            aria-label={`${t('actions.edit')}: ${title}`}
            onPress={() => navigation.navigate(...getEditorRoute(record))}
            style={styles.action}
          />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1 },
});
