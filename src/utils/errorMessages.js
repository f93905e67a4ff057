import { i18n } from '../i18n';

/** True if the server may have saved the write that failed with `error`. */
export function isUnknownOutcome(error) {
  return error?.code === 'outcome_unknown';
}

/** Translates the `code` of an ApiError. Any other error gets a general message. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown']);
}

/** Shows the server's field errors under the fields of a react-hook-form `form`. */
export function applyFieldErrors(form, error) {
  const fieldErrors = error.details?.fieldErrors ?? [];
  fieldErrors.forEach(({ field, code }, index) => {
    const message = i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid']);
    form.setError(field, { type: code, message }, { shouldFocus: index === 0 });
  });
}
