import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { validateCredentials } from '../../../domain/validation/credentials';
import { translateErrors } from '../../../i18n/translateErrors';
import { NetworkError } from '../../../services/api/errors';

/**
 * A Formik form that calls `submit(values)`. A refusal that names one of its fields becomes that field's error; any
 * other failure becomes `form.status`.
 */
export function useCredentialsForm(initialValues, submit) {
  const { t } = useTranslation('auth');

  async function handleSubmit(values, { setFieldError, setStatus }) {
    setStatus(undefined);
    try {
      await submit(values);
    } catch (error) {
      const { field, code } = error instanceof NetworkError ? { code: 'network' } : (error.errors?.[0] ?? {});
      if (field in values) {
        setFieldError(field, t([`errors.${code}`, 'errors.invalid']));
      } else {
        setStatus(t([`errors.${code}`, error.status === 401 ? 'errors.sessionExpired' : 'errors.unexpected']));
      }
    }
  }

  return useFormik({
    initialValues,
    validate: (values) => translateErrors(validateCredentials(values), t),
    onSubmit: handleSubmit,
  });
}
