import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../../components/common/ActionButton';
import { FormPage } from '../../../components/common/FormPage';
import { FormTextField } from '../../../components/common/FormTextField';
import { useLayout } from '../../../hooks/useLayout';
import { CropField } from '../../zones/components/CropField';
import { selectIsShapeValid } from '../slice/selectors';
import { AreaSummary } from './AreaSummary';
import { FieldLabelsField } from './FieldLabelsField';
import { ShapeNotice } from './ShapeNotice';

/** The zone's form: the side panel on a tablet, and the second step on a phone. */
export function DetailsPage({ form, isSaving, otherZones, shouldFocusName = false, ...headerProps }) {
  const { t } = useTranslation('zoneEditor');
  const { isTablet, isShort } = useLayout();
  // On a small phone the area would push the name's error behind the keyboard.
  const isAreaVisible = isTablet || !isShort;
  const isShapeValid = useSelector(selectIsShapeValid);
  const nameInput = useRef(null);

  function submitForm() {
    if (form.errors.name) {
      nameInput.current?.focus();
    }
    form.submitForm();
  }

  const footer = (
    <>
      {isTablet && <ShapeNotice otherZones={otherZones} />}
      <ActionButton label={t('save')} isDisabled={!isShapeValid} isBusy={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <FormPage footer={footer} {...headerProps}>
      {isAreaVisible && <AreaSummary />}
      <FormTextField
        ref={nameInput}
        form={form}
        name="name"
        label={t('name')}
        isValidatedWhileTyping
        autoFocus={shouldFocusName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <CropField form={form} />
      <FieldLabelsField form={form} />
      <FormTextField form={form} name="notes" label={t('notes')} isOptional isValidatedWhileTyping multiline />
      {!isTablet && <ShapeNotice otherZones={otherZones} />}
    </FormPage>
  );
}
