import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecklistSheet } from '../../../components/common/ChecklistSheet';
import { CheckRow } from '../../../components/common/CheckRow';
import { PickerField } from '../../../components/common/PickerField';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeZone } from '../../zones/describeZone';
import { summarizeZones } from '../summarizeZones';

/** Picks any number of the active `zones`. Other ids in `zoneIds`, those of archived zones, stay in it. */
export function PumpZonesField({ zones, zoneIds, error, onChange }) {
  const { t } = useTranslation('pumps');
  const { formatArea } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const activeIds = zones.map((zone) => zone.id);
  const hasAllZones = activeIds.every((id) => zoneIds.includes(id));

  function toggleAllZones() {
    const archivedIds = zoneIds.filter((id) => !activeIds.includes(id));
    onChange(hasAllZones ? archivedIds : [...archivedIds, ...activeIds]);
  }

  return (
    <>
      <PickerField
        label={t('zones.label')}
        text={summarizeZones(zones, zoneIds, t)}
        icon="chevron-down"
        hint={t('zones.hint')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChecklistSheet
          isVisible
          title={t('zones.title')}
          options={zones.map((zone) => ({
            value: zone.id,
            label: zone.name,
            description: describeZone(zone, formatArea),
          }))}
          values={zoneIds}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        >
          <CheckRow hasDivider label={t('zones.all')} isChecked={hasAllZones} onPress={toggleAllZones} />
        </ChecklistSheet>
      )}
    </>
  );
}
