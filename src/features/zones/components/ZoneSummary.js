import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Surface } from '../../../components/common/Surface';
import { ZoneThumbnail } from '../../../components/map/ZoneThumbnail';
import { SPACE } from '../../../constants/metrics';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRemovalPrompts } from '../../archive/hooks/useRemovalPrompts';
import { describeZone } from '../describeZone';

/** A zone's outline, area, crop, field labels and notes, with the menu that archives or deletes it. */
export function ZoneSummary({ zone }) {
  const { t } = useTranslation('zones');
  const { formatArea } = useFormatters();
  const { chooseOption } = useDialog();
  const { promptArchive, promptDelete } = useRemovalPrompts('zone');

  async function openMenu() {
    const promptRemoval = await chooseOption({
      title: zone.name,
      options: [
        { value: promptArchive, icon: 'archive-outline', label: t('detail.archive') },
        { value: promptDelete, icon: 'trash-can-outline', label: t('detail.delete'), isDestructive: true },
      ],
    });
    await promptRemoval?.(zone);
  }

  return (
    <Surface style={styles.card}>
      <View style={styles.row}>
        <ZoneThumbnail zone={zone} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{describeZone(zone, formatArea)}</AppText>
          {zone.fieldLabels.length > 0 && (
            <AppText variant="detail" color="textMuted">
              {t('detail.fields', { count: zone.fieldLabels.length, labels: zone.fieldLabels.join(', ') })}
            </AppText>
          )}
        </View>
        {zone.status === 'active' && (
          <IconButton icon="dots-vertical" label={t('detail.menu')} onPress={openMenu} style={styles.menuButton} />
        )}
      </View>
      {zone.notes !== '' && (
        <AppText variant="detail" color="textMuted">
          {zone.notes}
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  menuButton: { marginHorizontal: -SPACE.sm },
});
