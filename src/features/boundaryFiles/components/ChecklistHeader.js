import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SelectField } from '../../../components/common/SelectField';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { SkippedParcelsNotice } from './SkippedParcelsNotice';

const MIN_PICKER_WIDTH = 150;

/** `checklist` is the result of useImportRows. */
export function ChecklistHeader({ checklist, skippedParcels }) {
  const { t } = useTranslation('boundaryFiles');
  const { fontScale } = useLayout();
  const pickerStyle = { flexGrow: 1, flexBasis: MIN_PICKER_WIDTH * fontScale, maxWidth: '100%' };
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
            style={pickerStyle}
          />
          <SelectField
            label={t('attributes.crop')}
            options={[{ value: null, label: t('attributes.noCrop') }, ...attributeOptions]}
            value={checklist.cropAttribute}
            onChange={checklist.setCropAttribute}
            style={pickerStyle}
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
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
