import { useRef } from 'react';

import { showFirstResultDialog } from '../../../hooks/useWrite';
import { requestSession } from '../../../services/auth';
import { saveSession } from '../../../services/session';

/**
 * For a request that sets a password and signs in. Idempotency keys belong to a signed-in user, so
 * the outcome of an unanswered attempt is found by signing in with `getCredentials(itsValues)`.
 */
export function useUnansweredAttempts(sendValues, getCredentials) {
  const unansweredValuesRef = useRef(new Map());

  async function sendAttempt(values) {
    try {
      await sendValues(values);
    } catch (error) {
      if (error.isUnreachable) unansweredValuesRef.current.set(JSON.stringify(values), values);
      throw error;
    }
  }

  /** Signs in and resolves to true if the server saved an unanswered attempt. */
  async function resumeSavedAttempt(currentValues) {
    for (const [serializedValues, values] of unansweredValuesRef.current) {
      const session = await findSession(getCredentials(values));
      if (!session) continue;
      if (serializedValues !== JSON.stringify(currentValues)) await showFirstResultDialog();
      await saveSession(session);
      return true;
    }
    return false;
  }

  return { sendAttempt, resumeSavedAttempt };
}

/** Resolves to null if the server refuses `credentials`. */
async function findSession(credentials) {
  try {
    return await requestSession(credentials, { isRetry: true });
  } catch (error) {
    if (error.code === 'unauthorized') return null;
    throw error;
  }
}
