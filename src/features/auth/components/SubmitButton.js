import { ActionButton } from '../../../components/common/ActionButton';
import { Notice } from '../../../components/common/Notice';

/** Submits a form from useCredentialsForm, and shows the failure that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      {Boolean(form.status) && <Notice tone="error" message={form.status} />}
      <ActionButton isBusy={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
