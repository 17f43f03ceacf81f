import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS, SIZE, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { calculateDurationH } from '../../../domain/duration';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useRunActions } from '../hooks/useRunActions';

export function RunningBanner({ run }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { formatDayAndTime, formatDuration } = useFormatters();
  const { chooseOption } = useDialog();
  const { cancelRun } = useRunActions();
  const now = useNow();

  const title = t('run.title', { zoneName: run.zoneName });
  // The clock of the device that started the run may be ahead of this one.
  const elapsedH = Math.max(calculateDurationH(run.start, now), 0);
  const detail = `${run.pumpName} · ${formatDuration(elapsedH)}`;

  const openEventEditor = () => navigation.navigate('EventEditor', { runId: run.id });

  async function openMenu() {
    const time = formatDayAndTime(run.start);
    const choice = await chooseOption({
      title,
      message: run.recordedBy ? t('run.startedBy', { time, name: run.recordedBy }) : t('run.started', { time }),
      options: [
        { value: 'stop', label: t('run.stopAndRecord'), icon: 'stop-circle-outline' },
        { value: 'cancel', label: t('cancelRun.action'), icon: 'trash-can-outline', isDestructive: true },
      ],
    });
    if (choice === 'stop') {
      openEventEditor();
    } else if (choice === 'cancel') {
      await cancelRun(run);
    }
  }

  return (
    <View style={styles.banner}>
      <Touchable aria-label={`${title}: ${detail}`} onPress={openMenu} style={styles.summary}>
        <Icon name="timer-outline" color="water" size={26} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        </View>
      </Touchable>
      <ActionButton
        variant="water"
        label={t('run.stop')}
        aria-label={t('run.stopZone', { zoneName: run.zoneName })}
        onPress={openEventEditor}
        style={styles.stopButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.waterTint,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingLeft: SPACE.xs },
  text: { flex: 1 },
  stopButton: { alignSelf: 'flex-start', minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.xl },
});
