import { i18n } from '../../i18n';

/** The field of the Guest form that causes a problem. */
export const FIELDS_BY_PROBLEM = {
  invalid_first_name: 'firstName',
  invalid_last_name: 'lastName',
  invalid_birth_date: 'birthDate',
  unsupported_sex: 'sex',
  invalid_nationality: 'nationality',
  document_kind_required: 'documentKind',
  invalid_document_type: 'documentType',
  invalid_document_number: 'documentNumber',
};

const ACCOUNT_PROBLEMS = [
  'wrong_credentials',
  'certificate_expired',
  'certificate_refused',
  'facility_refused',
];

const SETTINGS_PROBLEMS = [
  ...ACCOUNT_PROBLEMS,
  'database_restored',
  'serial_number_taken',
  'invalid_tax_rate',
];

export function isAccountProblem(problem) {
  return ACCOUNT_PROBLEMS.includes(problem);
}

/** Returns whether `problem` says nothing about the guest whose registration met it. */
export function isSharedProblem(problem) {
  return problem === 'service_unavailable' || isAccountProblem(problem);
}

export function explainProblem(problem) {
  return i18n.t([`registration.problems.${problem}`, 'registration.problems.rejected']);
}

/** Returns the `{ name, params }` of the route where the user can correct the problem, or null. */
export function getCorrectionRoute(guest, { canManageRegistration }) {
  const { id: guestId, reservationId, registrationProblem: problem } = guest;
  if (problem in FIELDS_BY_PROBLEM)
    return { name: 'GuestForm', params: { reservationId, guestId } };
  if (problem === 'invalid_stay_dates')
    return { name: 'EditReservation', params: { reservationId } };
  if (!canManageRegistration) return null;
  if (problem === 'monthly_report_missing') return { name: 'MonthlyReport' };
  return SETTINGS_PROBLEMS.includes(problem) ? { name: 'RegistrationSettings' } : null;
}
