import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { ChoiceChips } from '../../../components/common/ChoiceChips';
import { SelectSheet } from '../../../components/common/SelectSheet';
import { STATEMENT_UNITS } from '../../../domain/reports/statement';
import { useLayout } from '../../../hooks/useLayout';
import { RangeChip } from './RangeChip';

/** `onChange` receives the changed one of `{ subjectId, rangeSelection, unit }`. */
export function StatementFilters({ subjects, subject, rangeSelection, unit, onChange }) {
  const { t } = useTranslation('reports');
  const { isTablet } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ChipRow style={isTablet ? styles.row : styles.column}>
      <Chip
        isRaised
        icon={subject.pump ? 'water-pump' : 'waves'}
        trailingIcon="chevron-down"
        label={subject.label}
        accessibilityHint={t('statement.subject')}
        onPress={() => setIsOpen(true)}
      />
      <RangeChip selection={rangeSelection} onChange={(selection) => onChange({ rangeSelection: selection })} />
      <ChoiceChips
        isRaised
        label={t('groupBy')}
        values={STATEMENT_UNITS}
        selectedValue={unit}
        getLabel={(value) => t(`statement.units.${value}`)}
        onSelect={(value) => onChange({ unit: value })}
        chipStyle={!isTablet && styles.phoneChip}
      />
      <SelectSheet
        isVisible={isOpen}
        title={t('statement.subject')}
        options={subjects}
        value={subject.value}
        onChange={(subjectId) => onChange({ subjectId })}
        onClose={() => setIsOpen(false)}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  column: { flexDirection: 'column', flexWrap: 'nowrap' },
  phoneChip: { flexGrow: 1 },
});
