import { useEffect, useState } from 'react';

import { explainProblem, FIELDS_BY_PROBLEM } from '../problems';

/** Opens the Guest `form` with the error and the focus on the field that registration refused. */
export function useProblemFieldError({ setError }, guest) {
  const [problem] = useState(guest.registrationProblem);
  useEffect(() => {
    const field = FIELDS_BY_PROBLEM[problem];
    if (field) setError(field, { message: explainProblem(problem) }, { shouldFocus: true });
  }, [problem, setError]);
}
