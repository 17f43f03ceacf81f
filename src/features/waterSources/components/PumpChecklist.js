import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { CheckRow } from '../../../components/common/CheckRow';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { toggleValue } from '../../../domain/toggleValue';

/** Picks a water source's pumps. A pump that belongs to one of `otherSources` says so. */
export function PumpChecklist({ pumps, otherSources, pumpIds, onChange }) {
  const { t } = useTranslation('waterSources');

  function describePump({ status, waterSourceId }) {
    const otherSource = otherSources.find(({ id }) => id === waterSourceId);
    const details = [
      status === 'archived' && t('editor.archivedPump'),
      otherSource && t('editor.otherSource', { name: otherSource.name }),
    ];
    return details.filter(Boolean).join(' · ');
  }

  return (
    <View>
      <SectionHeading title={t('editor.pumps')} />
      {pumps.length === 0 && (
        <AppText variant="detail" color="textMuted">
          {t('editor.noPumps')}
        </AppText>
      )}
      {pumps.map((pump) => (
        <CheckRow
          key={pump.id}
          hasDivider
          icon="water-pump"
          label={pump.name}
          description={describePump(pump)}
          isChecked={pumpIds.includes(pump.id)}
          onPress={() => onChange(toggleValue(pumpIds, pump.id))}
        />
      ))}
    </View>
  );
}
