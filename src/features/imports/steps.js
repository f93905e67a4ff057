import { listColumnFields, listMissingFields } from './columnFields';

export function hasOpenQuestion(preview, options) {
  return Boolean(
    (preview.dateAmbiguity && !options.dateOrder) ||
    (preview.amountAmbiguity && !options.decimalSeparator),
  );
}

function listSteps(preview) {
  const hasQuestion = preview.dateAmbiguity || preview.amountAmbiguity;
  return ['file', 'columns', ...(hasQuestion ? ['questions'] : []), 'units', 'preview'];
}

function needsColumnReview(preview) {
  const missingFields = listMissingFields(listColumnFields(preview));
  return (
    preview.layout === 'spreadsheet' || preview.sheetNames.length > 1 || missingFields.length > 0
  );
}

/** Returns the step after `step`. The columns step is skipped for a known `preview.layout`. */
export function getNextStep(step, preview) {
  const completedStep = step === 'file' && !needsColumnReview(preview) ? 'columns' : step;
  const steps = listSteps(preview);
  return steps[steps.indexOf(completedStep) + 1];
}

export function getPreviousStep(step, preview) {
  const steps = listSteps(preview);
  return steps[steps.indexOf(step) - 1];
}
