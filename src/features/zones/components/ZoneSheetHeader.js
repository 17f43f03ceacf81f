import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { SIZE, SPACE } from '../../../constants/metrics';
import { sumField } from '../../../domain/reports/totals';
import { useFarm } from '../../../hooks/useFarm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';

const MIN_WIDTH_FOR_BUTTON_ICON = 375;

export function ZoneSheetHeader({ zones, isRaised, onToggle, onNewZone, onOpenMenu }) {
  const { t } = useTranslation('zones');
  const farm = useFarm();
  const { formatArea } = useFormatters();
  const { width } = useLayout();
  const summary = t('list.summary', { count: zones.length, area: formatArea(sumField(zones, 'areaHa')) });

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${farm.name}, ${summary}`}
        aria-expanded={isRaised}
        accessibilityHint={t('list.toggleHint')}
        onPress={onToggle}
        style={styles.title}
      >
        <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {farm.name}
        </AppText>
        {zones.length > 0 && (
          <AppText variant="detail" color="textMuted" maxFontSizeMultiplier={1.4}>
            {summary}
          </AppText>
        )}
      </Touchable>
      <ActionButton
        icon={width >= MIN_WIDTH_FOR_BUTTON_ICON ? 'vector-polygon' : undefined}
        label={t('newZone')}
        onPress={onNewZone}
        style={styles.newZone}
      />
      <IconButton icon="dots-vertical" label={t('menu.open')} onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: SPACE.sm },
  title: {
    flex: 1,
    minHeight: SIZE.touchTarget + SPACE.xxl,
    justifyContent: 'center',
    paddingTop: SPACE.xxl,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  newZone: { minHeight: SIZE.touchTarget, maxWidth: '45%' },
});
