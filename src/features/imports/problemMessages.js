import { i18n } from '../../i18n';
import { getErrorMessage } from '../../utils/errorMessages';

function translateProblem(keys, { field, value, otherRowNumber, otherGuestName }) {
  return i18n.t(keys, {
    context: otherRowNumber ? 'row' : undefined,
    column: field && i18n.t(`imports.fields.${field}`),
    value,
    otherRowNumber,
    otherGuestName,
  });
}

export function describeRowError(error) {
  return translateProblem([`imports.rowErrors.${error.code}`, 'imports.rowErrors.unknown'], error);
}

export function describeRowWarning(warning) {
  return translateProblem(
    [`imports.rowWarnings.${warning.code}`, 'imports.rowWarnings.unreadable'],
    warning,
  );
}

export function describeFileError(error) {
  return i18n.t(`imports.fileErrors.${error.code}`, {
    rowNumber: error.details?.rowNumber,
    defaultValue: getErrorMessage(error),
  });
}
