import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { FormTextField } from '../../../components/common/FormTextField';
import { SPACE } from '../../../constants/metrics';
import { matchesSearch } from '../../../domain/names';
import { useCrops } from '../hooks/useCrops';

const MAX_SUGGESTION_COUNT = 12;

/** Edits the field `crop` of the Formik object `form`, and suggests the farm's crops that match it. */
export function CropField({ form, ...fieldProps }) {
  const { t } = useTranslation('zones');
  const { data: crops = [] } = useCrops();
  const text = form.values.crop;
  const suggestions = crops.filter((crop) => crop !== text && matchesSearch(crop, text));

  return (
    <View style={styles.container}>
      <FormTextField form={form} name="crop" label={t('crop')} isOptional autoCapitalize="sentences" {...fieldProps} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.container}
        >
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((crop) => (
            <Chip key={crop} label={crop} onPress={() => form.setFieldValue('crop', crop)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
});
