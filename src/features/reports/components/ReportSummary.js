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

function SummaryTile({ figure, changeText, isTablet }) {
  return (
    <Surface accessible style={isTablet ? styles.tabletTile : styles.phoneTile}>
      {isTablet && <IconTile {...ICONS_BY_FIGURE[figure.id]} />}
      <View style={styles.text}>
        <AppText variant={isTablet ? 'figure' : 'title'}>
          {figure.text}
          {Boolean(figure.unit) && <AppText variant="detail" color="textMuted">{` ${figure.unit}`}</AppText>}
        </AppText>
        <AppText variant={isTablet ? 'detail' : 'caption'} color="textMuted">
          {figure.label}
        </AppText>
        {Boolean(figure.change) && <AppText variant="captionStrong">{changeText}</AppText>}
        {Boolean(figure.note) && (
          <AppText variant="caption" color={figure.id === 'cost' ? 'warning' : 'textMuted'}>
            {figure.note}
          </AppText>
        )}
      </View>
    </Surface>
  );
}

/** The headline figures of `report`, if there is one, then each water source's allocation. */
export function ReportSummary({ report }) {
  const context = useTextContext();
  const { isTablet } = useLayout();
  const figures = report ? listSummaryFigures(report, context) : [];
  return (
    <View style={[styles.row, { gap: isTablet ? SPACE.md : SPACE.sm }]}>
      {figures.map((figure) => (
        <SummaryTile
          key={figure.id}
          figure={figure}
          changeText={context.t('summary.change', { change: figure.change })}
          isTablet={isTablet}
        />
      ))}
      <AllocationCards style={styles.allocation} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  tabletTile: {
    flexGrow: 1,
    minWidth: 220,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  phoneTile: { flexGrow: 1, maxWidth: '100%', padding: SPACE.md },
  text: { flexShrink: 1 },
  allocation: { flexGrow: 1, flexBasis: 260 },
});
