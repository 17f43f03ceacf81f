import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { ZoneThumbnail } from '../../../components/map/ZoneThumbnail';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useFormatters } from '../../../hooks/useFormatters';

function formatRemark({ existingZoneName, suggestionReason }, t) {
  if (existingZoneName !== null) {
    return t('row.existingZone', { name: existingZoneName });
  }
  return suggestionReason && t(`row.suggestions.${suggestionReason}`);
}

export function ParcelRow({ row, isHighlighted, onToggle, onShowOnMap, onRename }) {
  const { t } = useTranslation('boundaryFiles');
  const { formatArea } = useFormatters();
  const { name, isSelected } = row;
  const details = [formatArea(row.areaHa), row.crop, row.status === 'archived' && t('row.archived')].filter(Boolean);
  const remark = formatRemark(row, t);

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={name}
        accessibilityHint={[...details, remark].filter(Boolean).join('. ')}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'green' : 'textMuted'}
          size={26}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'}>
            {name}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {details.join(' · ')}
          </AppText>
          {Boolean(remark) && (
            <AppText variant="captionStrong" color="warning">
              {remark}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton icon="pencil-outline" label={t('row.rename', { name })} onPress={onRename} />
      <Touchable aria-label={t('row.showOnMap', { name })} onPress={onShowOnMap}>
        <ZoneThumbnail zone={row} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    borderTopWidth: 1,
    borderTopColor: PALETTE.divider,
  },
  highlighted: { backgroundColor: PALETTE.greenTint },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  text: { flex: 1 },
});
