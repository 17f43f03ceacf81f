import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { SPACE } from '../../../constants/metrics';
import { matchesSearch } from '../../../domain/names';
import { RunningBanners } from '../../events/components/RunningBanners';
import { DraftNotice } from '../../zoneEditor/components/DraftNotice';
import { useZoneCaptions } from '../hooks/useZoneCaptions';
import { ZoneCard } from './ZoneCard';

function filterZones(zones, search) {
  if (search === '') {
    return zones;
  }
  return zones.filter(({ name, crop, fieldLabels }) =>
    [name, crop ?? '', ...fieldLabels].some((text) => matchesSearch(text, search)),
  );
}

export function ZoneList({ zones, search, depthMap, bottomPadding = 0, onZonePress }) {
  const { t } = useTranslation('zones');
  const navigation = useNavigation();
  const getCaption = useZoneCaptions(depthMap);
  const matchingZones = useMemo(() => filterZones(zones, search), [zones, search]);

  function renderZone({ item: zone }) {
    const recordButton = (
      <IconButton
        variant="water"
        icon="water-plus"
        label={t('list.record', { name: zone.name })}
        onPress={() => navigation.navigate('EventEditor', { zoneId: zone.id, isRepeat: true })}
      />
    );
    return <ZoneCard zone={zone} caption={getCaption(zone)} action={recordButton} onPress={() => onZonePress(zone)} />;
  }

  return (
    <FlashList
      data={matchingZones}
      keyExtractor={(zone) => zone.id}
      renderItem={renderZone}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={
        <View style={styles.header}>
          <DraftNotice style={styles.banner} />
          {search === '' && <RunningBanners style={styles.banner} />}
        </View>
      }
      ListEmptyComponent={
        <AppText color="textMuted" align="center" style={styles.noMatches}>
          {t('noMatches')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The top padding leaves room for the first card's shadow.
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  banner: { marginBottom: SPACE.md },
  noMatches: { padding: SPACE.xxl },
});
