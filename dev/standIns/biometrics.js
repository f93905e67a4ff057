const UNAVAILABLE_OUTCOMES = ['no_hardware', 'not_enrolled'];

function readOutcome() {
  return localStorage.getItem('dev.biometrics') ?? 'no_hardware';
}

/** Each prompt ends with the outcome that localStorage holds under `dev.biometrics`. */
export const biometrics = {
  async getAvailability() {
    const outcome = readOutcome();
    return UNAVAILABLE_OUTCOMES.includes(outcome) ? outcome : 'available';
  },
  authenticateUser: async () => readOutcome(),
};
