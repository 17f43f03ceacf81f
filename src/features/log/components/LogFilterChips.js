import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { FilterChip } from '../../../components/common/FilterChip';
import { getNameKey } from '../../../domain/names';
import { toggleValue } from '../../../domain/toggleValue';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCrops } from '../../zones/hooks/useCrops';
import { useFilterOptions } from '../hooks/useFilterOptions';

const LIST_FILTER_NAMES = ['zoneIds', 'pumpIds', 'recordedBy'];

/** The zone, pump and worker filters, after the date and crop filters that only a report row sets. */
export function LogFilterChips({ filters, onChange }) {
  const { t } = useTranslation('log');
  const { formatDateRange } = useFormatters();
  const [hasOpenedSheet, setHasOpenedSheet] = useState(false);
  const options = useFilterOptions({
    isEnabled: hasOpenedSheet || LIST_FILTER_NAMES.some((name) => filters[name].length > 0),
  });

  return (
    <>
      {Boolean(filters.start) && (
        <RemovableChip
          icon="calendar"
          label={formatDateRange(filters)}
          onRemove={() => onChange({ start: null, end: null })}
        />
      )}
      {filters.cropKeys.map((cropKey) => (
        <CropChip
          key={cropKey}
          cropKey={cropKey}
          onRemove={() => onChange({ cropKeys: toggleValue(filters.cropKeys, cropKey) })}
        />
      ))}
      {LIST_FILTER_NAMES.map((name) => (
        <FilterChip
          key={name}
          title={t(`filters.${name}.title`)}
          allLabel={t(`filters.${name}.all`)}
          options={options[name]}
          values={filters[name]}
          onChange={(values) => onChange({ [name]: values })}
          onOpen={() => setHasOpenedSheet(true)}
        />
      ))}
    </>
  );
}

function CropChip({ cropKey, onRemove }) {
  const { t } = useTranslation('log');
  const { data: crops = [] } = useCrops();
  const crop = crops.find((name) => getNameKey(name) === cropKey) ?? cropKey;
  return <RemovableChip icon="sprout" label={crop || t('filters.noCrop')} onRemove={onRemove} />;
}

function RemovableChip({ icon, label, onRemove }) {
  const { t } = useTranslation('log');
  return (
    <Chip
      isSelected
      icon={icon}
      trailingIcon="close"
      label={label}
      aria-label={t('filters.remove', { label })}
      onPress={onRemove}
    />
  );
}
