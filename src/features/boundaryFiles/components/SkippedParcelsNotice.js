import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { Sheet } from '../../../components/common/Sheet';
import { SPACE } from '../../../constants/metrics';
import {
  MAX_HOLE_COUNT,
  MAX_HOLE_VERTEX_COUNT,
  MAX_VERTEX_COUNT,
  MIN_AREA_HA,
  MIN_VERTEX_COUNT,
} from '../../../domain/limits';

const LIMITS_BY_REASON = {
  areaTooSmall: MIN_AREA_HA,
  tooFewVertices: MIN_VERTEX_COUNT,
  holeTooFewVertices: MIN_VERTEX_COUNT,
  tooManyVertices: MAX_VERTEX_COUNT,
  tooManyHoles: MAX_HOLE_COUNT,
  tooManyHoleVertices: MAX_HOLE_VERTEX_COUNT,
};

export function SkippedParcelsNotice({ skippedParcels }) {
  const { t } = useTranslation('boundaryFiles');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (skippedParcels.length === 0) {
    return null;
  }
  const summary = t('skipped.summary', { count: skippedParcels.length });

  return (
    <>
      <Notice message={summary} action={{ label: t('skipped.show'), onPress: () => setIsSheetVisible(true) }} />
      <Sheet isVisible={isSheetVisible} title={summary} onClose={() => setIsSheetVisible(false)}>
        <FlatList
          data={skippedParcels}
          style={styles.list}
          renderItem={({ item: { name, reason } }) => (
            <View accessible style={styles.row}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {name ?? t('skipped.unnamed')}
              </AppText>
              <AppText variant="detail" color="textMuted">
                {t(`skipReasons.${reason}`, { limit: LIMITS_BY_REASON[reason] })}
              </AppText>
            </View>
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: { paddingVertical: SPACE.sm },
});
