import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  const messageKey = kind === 'superseded' && table === 'irrigationEvent' ? 'supersededEvent' : kind;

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
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
});
