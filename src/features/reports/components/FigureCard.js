import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { CARD_FIGURE_GAP } from '../tableLayout';

const MIN_LINE_COUNT = 2;

/** One row of a table from tableText.js, as a phone shows it: the name and volume above every other figure. */
export function FigureCard({ row, columns, maxFiguresPerLine, isTotal = false, onPress }) {
  const figures = columns.map((column, index) => ({ ...column, ...row.cells[index] }));
  const volume = figures.find(({ id }) => id === 'volumeM3');
  const otherFigures = figures.filter((figure) => figure !== volume);
  const figuresPerLine = Math.min(Math.ceil(otherFigures.length / MIN_LINE_COUNT), maxFiguresPerLine);
  const minWidth = `${Math.floor(100 / figuresPerLine)}%`;
  const containerProps = onPress ? { onPress: () => onPress(row.key) } : { accessible: true, role: 'group' };
  return (
    <Surface style={[styles.card, isTotal && styles.total]} {...containerProps}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.name}>
          {row.name}
        </AppText>
        <View style={styles.volume}>
          <AppText variant="bodyStrong" color="water" align="right">{`${volume.text} m³`}</AppText>
          {Boolean(volume.change) && (
            <AppText variant="caption" color="textMuted" align="right">
              {volume.change}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.figures}>
        {otherFigures.map(({ id, heading, text, change }) => (
          <View key={id} style={[styles.figure, { minWidth }]}>
            <AppText variant="caption" color="textMuted">
              {heading}
            </AppText>
            <AppText variant="detailStrong">{text}</AppText>
            {Boolean(change) && (
              <AppText variant="caption" color="textMuted">
                {change}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {Boolean(row.note) && (
        <AppText variant="caption" color="warning">
          {row.note}
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm, paddingVertical: SPACE.md, gap: SPACE.sm },
  total: { backgroundColor: PALETTE.greenTint },
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  name: { flexShrink: 1 },
  volume: { flexGrow: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm, marginRight: -CARD_FIGURE_GAP },
  figure: { paddingRight: CARD_FIGURE_GAP },
});
