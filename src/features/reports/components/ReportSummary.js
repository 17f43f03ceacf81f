import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconTile } from '../../../components/common/IconTile';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { AllocationCards } from '../../waterSources/components/AllocationCards';
import { useTextContext } from '../hooks/useTextContext';
import { listSummaryFigures } from '../summaryText';

const ICONS_BY_FIGURE = {
  volume: { name: 'water', tone: 'water' },
  depth: { name: 'waves', tone: 'water' },
  cost: { name: 'cash', tone: 'green' },
  landWatered: { name: 'vector-union', tone: 'green' },
};

function SummaryFigure({ figure: { id, label, text, unit, change, note }, variant, style }) {
  const { t } = useTranslation('reports');
  return (
    <View accessible style={[styles.figure, style]}>
      <AppText variant={variant}>
        {text}
        {Boolean(unit) && <AppText variant="detail" color="textMuted">{` ${unit}`}</AppText>}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {label}
      </AppText>
      {Boolean(change) && <AppText variant="captionStrong">{t('summary.change', { change })}</AppText>}
      {Boolean(note) && (
        <AppText variant="caption" color={id === 'cost' ? 'warning' : 'textMuted'}>
          {note}
        </AppText>
      )}
    </View>
  );
}

/** The headline figures of `report`, if there is one, then each water source's allocation. */
export function ReportSummary({ report, onLayout }) {
  const context = useTextContext();
  const { isTablet } = useLayout();
  const figures = report ? listSummaryFigures(report, context) : [];
  return (
    <View onLayout={onLayout} style={styles.row}>
      {isTablet &&
        figures.map((figure) => (
          <Surface key={figure.id} style={styles.tile}>
            <IconTile {...ICONS_BY_FIGURE[figure.id]} />
            <SummaryFigure figure={figure} variant="figure" />
          </Surface>
        ))}
      {!isTablet && report && (
        <Surface style={[styles.row, styles.phoneCard]}>
          {figures.map((figure) => (
            <SummaryFigure key={figure.id} figure={figure} variant="title" style={styles.phoneFigure} />
          ))}
        </Surface>
      )}
      <AllocationCards style={styles.allocation} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  phoneCard: { width: '100%', paddingVertical: SPACE.md, columnGap: SPACE.sm },
  // In Yoga, a child with flexGrow would widen its tile to the whole row.
  figure: { flexShrink: 1 },
  phoneFigure: { flexGrow: 1 },
  allocation: { flexGrow: 1, flexBasis: 260 },
});
