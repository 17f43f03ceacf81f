import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { ELEVATION, RADIUS, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useNow } from '../../../hooks/useNow';
import { formatTimeSpan } from '../formatTimeSpan';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { getSyncCondition } from '../syncCondition';

const JUST_NOW_MS = 60_000;

function getLabel(conditionName, { pendingCount, rejectedChanges, notices, lastSyncedAt }, { now, t }) {
  if (conditionName === 'synced') {
    const elapsedMs = Date.parse(now) - Date.parse(lastSyncedAt);
    return elapsedMs >= JUST_NOW_MS ? t('pill.syncedAgo', { span: formatTimeSpan(elapsedMs, t) }) : t('pill.synced');
  }
  const pendingLabel = t('pendingCount', { count: pendingCount });
  if (conditionName === 'sending') {
    return pendingLabel;
  }
  const label = t(`pill.${conditionName}`, { count: (conditionName === 'notices' ? notices : rejectedChanges).length });
  return pendingCount > 0 ? `${label} · ${pendingLabel}` : label;
}

/** Shows the state of sync in a few words, and opens SyncStatus. */
export function SyncPill({ style }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const now = useNow();
  const status = useSyncStatus();
  if (status.isLoading) {
    return null;
  }
  const { name, icon, tone } = getSyncCondition(status);
  const label = getLabel(name, status, { now, t });

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('openHint')}
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.pill, style]}
    >
      <Icon name={icon} color={tone} size={20} />
      <AppText variant="detailStrong" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.card,
    ...ELEVATION.floating,
  },
  label: { flexShrink: 1 },
});
