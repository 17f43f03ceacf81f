import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { IconTile } from '../../../components/common/IconTile';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeChanges } from '../fieldFormats';

const TILES_BY_KIND = {
  created: { name: 'water-plus', tone: 'water' },
  edited: { name: 'pencil-outline', tone: 'green' },
  deleted: { name: 'trash-can-outline', tone: 'error' },
  restored: { name: 'restore', tone: 'green' },
};
const SUPERSEDED_TILE = { name: 'call-split', tone: 'warning' };
const SUMMARY_FIELDS = ['durationH', 'volumeM3', 'cost'];

export function HistoryEntry({ entry, isLast, formatField, onRestore }) {
  const { t } = useTranslation('log');
  const { formatDayAndTime } = useFormatters();
  const { kind, changedBy, changedAt, receivedAt, version, previousVersion } = entry;

  const action = t(`history.kinds.${kind}`);
  const changeTime = changedAt && formatDayAndTime(changedAt);
  const receiptTime = formatDayAndTime(receivedAt);
  const times = [changeTime, receiptTime !== changeTime && t('history.received', { time: receiptTime })];
  const summary = SUMMARY_FIELDS.filter((field) => version[field] !== null).map((field) =>
    formatField(field, version[field]),
  );

  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.timeline}>
        <IconTile size={32} {...(entry.isSuperseded ? SUPERSEDED_TILE : TILES_BY_KIND[kind])} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="bodyStrong">
          {changedBy ? t('history.byWorker', { action, name: changedBy }) : action}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {times.filter(Boolean).join(' · ')}
        </AppText>
        {previousVersion ? (
          describeChanges(previousVersion, version, { formatField, t }).map((change) => (
            <FieldChange key={change.label} {...change} />
          ))
        ) : (
          <AppText variant="detail">{summary.join(' · ')}</AppText>
        )}
        {entry.isCurrent && (
          <AppText variant="captionStrong" color="green" style={styles.badge}>
            {t('history.current')}
          </AppText>
        )}
        {entry.isSuperseded && (
          <AppText variant="detailStrong" color="warning">
            {t('history.superseded')}
          </AppText>
        )}
        {entry.isRestorable && (
          <ActionButton variant="link" label={t('restore.version')} onPress={onRestore} style={styles.restore} />
        )}
      </View>
    </View>
  );
}

function FieldChange({ label, previousText, text }) {
  return (
    <AppText variant="detail">
      {`${label}: ${previousText} → `}
      <AppText variant="label">{text}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.md },
  timeline: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: PALETTE.divider },
  text: { flex: 1, gap: 2 },
  spacedText: { paddingBottom: SPACE.lg },
  badge: {
    alignSelf: 'flex-start',
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: SPACE.sm,
    backgroundColor: PALETTE.greenTint,
  },
  restore: { alignSelf: 'flex-start', marginLeft: -SPACE.xs, marginBottom: -SPACE.md },
});
