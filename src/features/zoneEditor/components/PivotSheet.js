import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { FormTextField } from '../../../components/common/FormTextField';
import { Sheet } from '../../../components/common/Sheet';
import { SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { translateErrors } from '../../../i18n/translateErrors';
import { formatPivotForm, parsePivotForm, validatePivotForm } from '../pivotForm';
import { pivotChanged } from '../slice/boundaryEditorSlice';

export function PivotSheet({ pivot, onClose }) {
  const { t } = useTranslation('zoneEditor');
  const dispatch = useDispatch();
  const { decimalSeparator } = useFormatters();
  const form = useFormik({
    initialValues: formatPivotForm(pivot, decimalSeparator),
    validate: (values) => translateErrors(validatePivotForm(values, decimalSeparator), t),
    onSubmit(values) {
      dispatch(pivotChanged(parsePivotForm(values, decimalSeparator)));
      onClose();
    },
  });

  const getFieldProps = (name) => ({
    form,
    name,
    label: t(`pivot.${name}`),
    inputMode: 'decimal',
    selectTextOnFocus: true,
    onSubmitEditing: form.submitForm,
  });

  return (
    <Sheet isVisible title={t('pivot.title')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.body} contentContainerStyle={styles.fields}>
        <FormTextField {...getFieldProps('radiusM')} unit="m" autoFocus />
        <View style={styles.bearings}>
          <FormTextField {...getFieldProps('startBearing')} unit="°" style={styles.bearing} />
          <FormTextField {...getFieldProps('endBearing')} unit="°" style={styles.bearing} />
        </View>
        <AppText variant="detail" color="textMuted">
          {t('pivot.bearingHint')}
        </AppText>
      </ScrollView>
      <ActionButton label={t('actions.done')} onPress={form.submitForm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 0 },
  fields: { gap: SPACE.md, paddingBottom: SPACE.sm },
  bearings: { flexDirection: 'row', gap: SPACE.md },
  bearing: { flex: 1 },
});
