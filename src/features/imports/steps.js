import { listColumnFields, listMissingFields } from './columnFields';

const STEPS = ['file', 'encoding', 'columns', 'questions', 'units', 'changes', 'preview'];

export function hasOpenQuestion(preview, options) {
  return Boolean(
    (preview.dateAmbiguity && !options.dateOrder) ||
    (preview.amountAmbiguity && !options.decimalSeparator),
  );
}

export function listChangedRows(preview) {
  return preview.rows.filter((row) => row.change?.needsDecision);
}

function hasStep(step, { preview, encodingReadings }) {
  switch (step) {
    case 'encoding':
      return Boolean(encodingReadings);
    case 'questions':
      return Boolean(
        preview.dateAmbiguity || preview.amountAmbiguity || preview.statusNames.length,
      );
    case 'changes':
      return listChangedRows(preview).length > 0;
    default:
      return true;
  }
}

function needsColumnReview(preview) {
  const missingFields = listMissingFields(listColumnFields(preview));
  return (
    preview.layout === 'spreadsheet' || preview.sheetNames.length > 1 || missingFields.length > 0
  );
}

/** Returns the step after `step`. The columns step is skipped for a known `preview.layout`. */
export function getNextStep(step, state) {
  return STEPS.slice(STEPS.indexOf(step) + 1).find((name) =>
    name === 'columns' ? needsColumnReview(state.preview) : hasStep(name, state),
  );
}

export function getPreviousStep(step, state) {
  return STEPS.slice(0, STEPS.indexOf(step)).findLast((name) => hasStep(name, state));
}
