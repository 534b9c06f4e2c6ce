import { t } from 'i18next';
import { get } from 'react-hook-form';
import { translateErrorCode } from './errors';
import { hideToast, showErrorToast } from './toast';

/** Validates the form, and calls onValid with its values if it has no error. */
export function validateForm(form, onValid) {
  form.clearErrors();
  return form.handleSubmit(
    values => {
      // The message of an earlier, invalid attempt must not outlast a valid one.
      hideToast();
      onValid(values);
    },
    () => showErrorToast({ title: t('errors.validation_failed') }),
  )();
}

/** Returns the values that differ from those that the form opened with. */
export function getChangedValues(form, values) {
  const { defaultValues } = form.formState;
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
    ),
  );
}

/**
 * Shows the server's field errors beside their fields. A picker holds a record
 * under the name without "Id", so "accountId" falls back to "account".
 */
export function applyFieldErrors(form, error) {
  for (const [path, code] of Object.entries(error.details?.fields ?? {})) {
    const isFormField = get(form.getValues(), path) !== undefined;
    const name = isFormField ? path : path.replace(/Id$/, '');
    form.setError(name, { message: translateErrorCode(code, error.details) });
  }
}
