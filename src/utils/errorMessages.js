import { i18n } from '../i18n';

/** True if the server may have saved the write that failed with `error`. */
export function isUnknownOutcome(error) {
  return error?.code === 'outcome_unknown';
}

/** Translates the `code` of an ApiError. Any other error gets a general message. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown']);
}

function getFieldErrorMessage(code) {
  return i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid']);
}

/** Translates the first field error, for a request whose fields have no input to show it under. */
export function findFieldErrorMessage(error) {
  const [fieldError] = error?.details?.fieldErrors ?? [];
  return fieldError && getFieldErrorMessage(fieldError.code);
}

/** Shows the server's field errors under the fields of a react-hook-form `form`. */
export function applyFieldErrors(form, error) {
  const fieldErrors = error.details?.fieldErrors ?? [];
  fieldErrors.forEach(({ field, code }, index) => {
    const message = getFieldErrorMessage(code);
    form.setError(field, { type: code, message }, { shouldFocus: index === 0 });
  });
}
