import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { RECORD_TYPES } from '../recordTypes';
import { CardHeader } from './CardHeader';

export function NoticeCard({
  notice: { kind, table, localRecord, serverRecord },
  labels: { title, detail },
  onDismiss,
}) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isSupersededEvent = kind === 'superseded' && table === 'irrigationEvent';
  const messageKey = isSupersededEvent ? 'supersededEvent' : kind;

  return (
    <Surface style={styles.card}>
      <CardHeader
        icon={RECORD_TYPES[table].icon}
        tone="water"
        title={title}
        details={[detail]}
        trailing={<IconButton icon="close" label={`${t('notices.dismiss')}: ${title}`} onPress={onDismiss} />}
      />
      <AppText variant="detail">
        {t(`notices.${messageKey}`, { oldName: localRecord.name, newName: serverRecord.name })}
      </AppText>
      {isSupersededEvent && (
        <ActionButton
          variant="outline"
          label={t('notices.openEvent')}
          onPress={() => navigation.navigate('EventDetail', { eventId: localRecord.id })}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
});
