import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { Sheet } from '../../../components/common/Sheet';
import { resolveRange } from '../../../domain/reports/ranges';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFarmCalendar } from '../hooks/useFarmCalendar';
import { RangeOptions } from './RangeOptions';

/** Shows and changes a range `selection` (see resolveRange). */
export function RangeChip({ selection, onChange }) {
  const { t } = useTranslation('reports');
  const { formatDateRange } = useFormatters();
  const calendar = useFarmCalendar();
  const [isOpen, setIsOpen] = useState(false);
  // On a narrow screen the label wraps before the dates, not inside one.
  const dates = formatDateRange(resolveRange(selection, calendar)).replaceAll(' ', '\u00A0');

  function selectRange(newSelection) {
    setIsOpen(false);
    onChange(newSelection);
  }

  return (
    <>
      <Chip
        isSelected
        icon="calendar"
        label={selection.preset === 'custom' ? dates : `${t(`ranges.${selection.preset}`)} · ${dates}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('ranges.title')} onClose={() => setIsOpen(false)}>
        <RangeOptions selection={selection} calendar={calendar} onSelect={selectRange} />
      </Sheet>
    </>
  );
}
