import { useMutation } from '@tanstack/react-query';
import { uuid } from 'expo';
import { useId, useState } from 'react';

import { showMessageDialog } from '../components/ConfirmDialog';
import { i18n } from '../i18n';
import { ApiError } from '../services/ApiError';

/**
 * The writes that have not succeeded yet, by subject. `savedVersion` is the record's version after
 * an earlier request whose response was lost. `isUnanswered` says that a request with the current key
 * may have been saved.
 *
 * @type {Map<string, { idempotencyKey: string, savedVersion?: number, isUnanswered?: boolean }>}
 */
const unfinishedWrites = new Map();

/**
 * A mutation whose `mutationFn(body, idempotencyKey)` gets the same key until it succeeds, so that a
 * retry finds the result of a request whose response was lost. Such a request fails with the code
 * `outcome_unknown`, and `isOutcomeUnknown` stays true until the server answers a retry. A form must
 * allow that retry even if the refetched data, which can include the write, seems to rule it out.
 *
 * If the first request was saved and the retry differs from it, the retry is saved on top of it. A
 * `version` in its body is raised to that of the first result.
 *
 * @param {object} options The options of `useMutation`, and these:
 * @param {(body: any, firstResult: any) => boolean | Promise<boolean>} [options.keepsFirstResult]
 *   If it returns true, a differing retry resolves to the first result instead, the user is told,
 *   and `hasKeptFirstResult` is set.
 * @param {(body: any) => string} [options.getSubject] Names the action and its record. The key then
 *   belongs to that subject instead of to the component, and outlives the component.
 * @param {boolean} [options.changesData] False for a sign-in or a lookup, which has no outcome to find.
 */
export function useWrite({
  mutationFn,
  keepsFirstResult,
  getSubject,
  changesData = true,
  ...options
}) {
  const componentId = useId();
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const [hasKeptFirstResult, setHasKeptFirstResult] = useState(false);

  async function sendOnce(body, write) {
    try {
      return await mutationFn(raiseVersion(body, write.savedVersion), write.idempotencyKey);
    } catch (error) {
      if (error.code !== 'idempotency_key_reused') throw error;
      const firstResult = error.details.firstResponse;
      if (await keepsFirstResult?.(body, firstResult)) {
        setHasKeptFirstResult(true);
        await showFirstResultDialog();
        return firstResult;
      }
      write.idempotencyKey = uuid.v4();
      write.isUnanswered = false;
      write.savedVersion = firstResult?.version;
      return mutationFn(raiseVersion(body, write.savedVersion), write.idempotencyKey);
    }
  }

  async function sendWrite(body) {
    const subject = getSubject?.(body) ?? componentId;
    const write = unfinishedWrites.get(subject) ?? { idempotencyKey: uuid.v4() };
    unfinishedWrites.set(subject, write);
    setHasKeptFirstResult(false);
    try {
      const result = await sendOnce(body, write);
      unfinishedWrites.delete(subject);
      setIsOutcomeUnknown(false);
      return result;
    } catch (error) {
      // A busy server has not looked up the key, and may still be running the earlier request.
      write.isUnanswered = Boolean(error.isUnreachable || (error.isBusy && write.isUnanswered));
      setIsOutcomeUnknown(write.isUnanswered);
      if (!write.isUnanswered) throw error;
      throw new ApiError(error.status, { code: 'outcome_unknown', message: error.message });
    }
  }

  const mutation = useMutation({ ...options, mutationFn: changesData ? sendWrite : mutationFn });
  return { ...mutation, isOutcomeUnknown, hasKeptFirstResult };
}

function raiseVersion(body, savedVersion) {
  return body?.version < savedVersion ? { ...body, version: savedVersion } : body;
}

/** Says that an earlier attempt was saved instead of the current values. */
export function showFirstResultDialog() {
  return showMessageDialog({
    icon: 'cloud-check-outline',
    title: i18n.t('firstResult.title'),
    message: i18n.t('firstResult.message'),
    confirmLabel: i18n.t('firstResult.confirm'),
  });
}
