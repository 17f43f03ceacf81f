import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SelectField } from '../../../components/common/SelectField';
import { SPACE } from '../../../constants/metrics';
import { SkippedParcelsNotice } from './SkippedParcelsNotice';

/** `checklist` is the result of useImportRows. */
export function ChecklistHeader({ checklist, skippedParcels }) {
  const { t } = useTranslation('boundaryFiles');
  const { rows, attributes } = checklist;
  const areAllSelected = rows.every((row) => row.isSelected);
  const attributeOptions = attributes.map(({ attribute, sampleValue }) => ({
    value: attribute,
    label: attribute,
    description: t('attributes.sample', { sampleValue }),
  }));

  return (
    <View style={styles.header}>
      {attributes.length > 0 && (
        <View style={styles.pickers}>
          <SelectField
            label={t('attributes.name')}
            options={[{ value: null, label: t('attributes.numbered') }, ...attributeOptions]}
            value={checklist.nameAttribute}
            onChange={checklist.setNameAttribute}
            style={styles.picker}
          />
          <SelectField
            label={t('attributes.crop')}
            options={[{ value: null, label: t('attributes.noCrop') }, ...attributeOptions]}
            value={checklist.cropAttribute}
            onChange={checklist.setCropAttribute}
            style={styles.picker}
          />
        </View>
      )}
      <SkippedParcelsNotice skippedParcels={skippedParcels} />
      <SectionHeading
        title={t('parcelCount', { count: rows.length })}
        action={{
          label: t(areAllSelected ? 'selectNone' : 'selectAll'),
          onPress: () => checklist.setAllSelected(!areAllSelected),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.lg, gap: SPACE.lg },
  pickers: { flexDirection: 'row', gap: SPACE.md },
  picker: { flex: 1 },
});
