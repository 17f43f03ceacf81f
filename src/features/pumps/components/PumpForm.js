import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { ChoiceChips } from '../../../components/common/ChoiceChips';
import { Field, FieldError } from '../../../components/common/Field';
import { FormPage } from '../../../components/common/FormPage';
import { FormTextField } from '../../../components/common/FormTextField';
import { SelectField } from '../../../components/common/SelectField';
import { SPACE } from '../../../constants/metrics';
import { FLOW_UNITS } from '../../../domain/flowUnits';
import { METER_FACTORS_M3 } from '../../../domain/meters';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRemovalPrompts } from '../../archive/hooks/useRemovalPrompts';
import { usePumpForm } from '../hooks/usePumpForm';
import { PumpZonesField } from './PumpZonesField';

const STORED_FLOW_UNIT = 'cubicMetersPerHour';

export function PumpForm({ title, zones, waterSources, ...formOptions }) {
  const { t } = useTranslation('pumps');
  const navigation = useNavigation();
  const { currencySymbol, formatFlowRate, formatMeterUnit } = useFormatters();
  const { form, storedPump, flowRateM3h, isSaving, selectFlowUnit, closeEditor } = usePumpForm(formOptions);
  const { promptDelete } = useRemovalPrompts('pump', { onRemoved: closeEditor });
  const { flowUnit, meterFactorM3, waterSourceId, zoneIds } = form.values;
  const isFlowConverted = flowUnit !== STORED_FLOW_UNIT && Number.isFinite(flowRateM3h);

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && <FieldError message={t('editor.hasErrors')} />}
      <ActionButton label={t('editor.save')} isBusy={isSaving} onPress={form.submitForm} />
    </>
  );

  return (
    <FormPage title={title} onClose={navigation.goBack} footer={footer}>
      <FormTextField
        form={form}
        name="name"
        label={t('editor.name')}
        isValidatedWhileTyping
        autoFocus={!storedPump}
        autoCapitalize="words"
        autoComplete="off"
      />
      <View style={styles.flow}>
        <FormTextField
          form={form}
          name="flowRate"
          label={t('editor.flowRate')}
          unit={t(`flowUnits.${flowUnit}`)}
          inputMode="decimal"
        />
        <Field
          hint={
            isFlowConverted &&
            t('editor.equivalentFlow', { flowRate: formatFlowRate({ flowRateM3h, flowUnit: STORED_FLOW_UNIT }) })
          }
        >
          <ChoiceChips
            label={t('editor.flowUnit')}
            values={FLOW_UNITS}
            selectedValue={flowUnit}
            getLabel={(unit) => t(`flowUnits.${unit}`)}
            onSelect={selectFlowUnit}
          />
        </Field>
      </View>
      <FormTextField
        form={form}
        name="costPerHour"
        label={t('editor.cost')}
        hint={t('editor.costHint')}
        unit={`${currencySymbol}/h`}
        inputMode="decimal"
        isOptional
      />
      {zones.length > 0 && (
        <PumpZonesField
          zones={zones}
          zoneIds={zoneIds}
          error={form.errors.zoneIds}
          onChange={(ids) => form.setFieldValue('zoneIds', ids)}
        />
      )}
      {waterSources.length > 0 && (
        <SelectField
          label={t('waterSource')}
          isOptional
          options={[
            { value: null, label: t('editor.noWaterSource') },
            ...waterSources.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={waterSources.some(({ id }) => id === waterSourceId) ? waterSourceId : null}
          onChange={(id) => form.setFieldValue('waterSourceId', id)}
        />
      )}
      <Field label={t('meterUnit')} hint={t('editor.meterHint')}>
        <ChoiceChips
          label={t('meterUnit')}
          values={METER_FACTORS_M3}
          selectedValue={meterFactorM3}
          getLabel={formatMeterUnit}
          onSelect={(factorM3) => form.setFieldValue('meterFactorM3', factorM3)}
        />
      </Field>
      <FormTextField form={form} name="notes" label={t('notes')} isOptional multiline />
      {storedPump?.status === 'active' && (
        <ActionButton
          variant="dangerLink"
          icon="trash-can-outline"
          label={t('delete')}
          onPress={() => promptDelete(storedPump)}
        />
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  flow: { gap: SPACE.sm },
});
