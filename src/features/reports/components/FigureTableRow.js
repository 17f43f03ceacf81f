import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { SIZE, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { ROW_PADDING } from '../tableLayout';

export const FigureTableRow = memo(function FigureTableRow({ row, columns, layout, isTotal = false, onPress }) {
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress: () => onPress(row.key) } : { accessible: true, role: 'group' };
  return (
    <Container style={[tableStyles.row, isTotal && styles.total]} {...containerProps}>
      <View style={[tableStyles.nameCell, styles.cell, { width: layout.nameWidth }]}>
        <AppText variant="label">{row.name}</AppText>
        {Boolean(row.note) && (
          <AppText variant="caption" color="warning">
            {row.note}
          </AppText>
        )}
      </View>
      {row.cells.map(({ text, change }, index) => (
        <View
          key={columns[index].id}
          style={[tableStyles.figureCell, styles.cell, { width: layout.columnWidths[index] }]}
        >
          <AppText
            aria-label={`${columns[index].heading} ${text}`}
            isNumeric
            variant={isTotal ? 'label' : 'detail'}
            align="right"
          >
            {text}
          </AppText>
          {Boolean(change) && (
            <AppText isNumeric variant="caption" color="textMuted" align="right">
              {change}
            </AppText>
          )}
        </View>
      ))}
    </Container>
  );
});

/** The header uses these too, so that its cells line up with the rows. */
export const tableStyles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: ROW_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: PALETTE.divider,
  },
  nameCell: { flexGrow: 6 },
  figureCell: { flexGrow: 1, paddingLeft: ROW_PADDING },
});

const styles = StyleSheet.create({
  total: { borderBottomWidth: 0, borderRadius: SPACE.sm, backgroundColor: PALETTE.greenTint },
  cell: { paddingVertical: SPACE.xs },
});
