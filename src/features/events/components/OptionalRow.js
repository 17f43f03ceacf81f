import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { SIZE, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';

/**
 * A collapsed row that shows `summary`, and its fields when pressed or when `hasError`. `onExpand(offsetY)` gives the
 * row's position once the fields have been laid out.
 */
export function OptionalRow({ summary, hasError, isInitiallyExpanded = false, onExpand, children, ...rowProps }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [isLayoutPending, setIsLayoutPending] = useState(false);

  function toggleRow() {
    setIsExpanded(!isExpanded);
    setIsLayoutPending(!isExpanded);
  }

  function reportLayout({ nativeEvent }) {
    if (isLayoutPending) {
      setIsLayoutPending(false);
      onExpand(nativeEvent.layout.y);
    }
  }

  if (hasError && !isExpanded) {
    toggleRow();
  }

  return (
    <View onLayout={reportLayout} style={styles.container}>
      <ListRow
        aria-expanded={isExpanded}
        value={isExpanded ? undefined : summary || t('actions.add')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        onPress={toggleRow}
        style={styles.row}
        {...rowProps}
      />
      {isExpanded && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1, borderBottomColor: PALETTE.divider },
  row: { minHeight: SIZE.touchTarget, paddingVertical: SPACE.xs },
  fields: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
});
