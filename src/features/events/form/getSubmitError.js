/** Returns the error of the field `name` of the Formik object `form`, once the user has pressed Save. */
export function getSubmitError(form, name) {
  return form.submitCount > 0 ? form.errors[name] : undefined;
}
