import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { tableStyles } from './FigureTableRow';

function Heading({ column, heading, align, sort, onSort, style }) {
  const { t } = useTranslation('reports');
  if (!onSort) {
    return (
      <View style={style}>
        <AppText variant="captionStrong" color="textMuted" align={align}>
          {heading}
        </AppText>
      </View>
    );
  }
  const isSorted = sort.column === column;
  const direction = sort.isDescending ? 'descending' : 'ascending';
  return (
    <Touchable
      aria-label={t(isSorted ? `sort.${direction}` : 'sort.by', { heading })}
      onPress={() => onSort(column)}
      style={[styles.button, style]}
    >
      <AppText variant="captionStrong" color={isSorted ? 'green' : 'textMuted'} align={align}>
        {isSorted ? `${heading} ${sort.isDescending ? '↓' : '↑'}` : heading}
      </AppText>
    </Touchable>
  );
}

export function FigureTableHeader({ table, layout, ...sortProps }) {
  return (
    <View style={tableStyles.row}>
      <Heading
        column="name"
        heading={table.nameHeading}
        align="left"
        style={[tableStyles.nameCell, { width: layout.nameWidth }]}
        {...sortProps}
      />
      {table.columns.map(({ id, heading }, index) => (
        <Heading
          key={id}
          column={id}
          heading={heading}
          align="right"
          style={[tableStyles.figureCell, { width: layout.columnWidths[index] }]}
          {...sortProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
