import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Field } from '../../../components/common/Field';
import { IconButton } from '../../../components/common/IconButton';
import { InputBox } from '../../../components/common/InputBox';
import { mergeFieldLabels } from '../zoneForm';

export function FieldLabelsField({ form }) {
  const { t } = useTranslation('zoneEditor');
  const { fieldLabels, newFieldLabels } = form.values;
  const error = form.errors.fieldLabels;
  const [isAdding, setIsAdding] = useState(false);
  const isInputVisible = isAdding || newFieldLabels !== '';

  function addLabels() {
    if (!error) {
      form.setValues({ ...form.values, fieldLabels: mergeFieldLabels(form.values), newFieldLabels: '' });
      setIsAdding(false);
    }
  }

  function removeLabel(label) {
    const remainingLabels = fieldLabels.filter((other) => other !== label);
    form.setFieldValue('fieldLabels', remainingLabels);
  }

  return (
    <Field label={t('fieldLabels.label')} isOptional error={error}>
      <ChipRow>
        {fieldLabels.map((label) => (
          <Chip
            key={label}
            label={label}
            aria-label={t('fieldLabels.remove', { label })}
            trailingIcon="close"
            onPress={() => removeLabel(label)}
          />
        ))}
        {!isInputVisible && (
          <Chip
            icon="plus"
            label={t('actions.add')}
            aria-label={t('fieldLabels.add')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ChipRow>
      {isInputVisible && (
        <InputBox
          aria-label={t('fieldLabels.input')}
          placeholder={t('fieldLabels.placeholder')}
          autoFocus={isAdding}
          autoCorrect={false}
          enterKeyHint="done"
          isInvalid={Boolean(error)}
          value={newFieldLabels}
          onChangeText={(text) => form.setFieldValue('newFieldLabels', text)}
          onSubmitEditing={addLabels}
          trailing={<IconButton icon="check" label={t('fieldLabels.confirm')} onPress={addLabels} />}
        />
      )}
    </Field>
  );
}
