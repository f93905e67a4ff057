import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, screen } from '@testing-library/react-native';

import { pressButton } from '../../../jest/interactions';
import { ConfirmDialogHost } from '../../components/ConfirmDialog';
import { PROPERTIES_QUERY_KEY } from '../../queries/keys';
import { createQueryClient } from '../../queries/queryClient';
import { PROPERTIES } from '../../queries/resources';
import { buildCreation, buildWrite } from '../../queries/writes';
import { ApiError } from '../../services/ApiError';
import { useWrite } from '../useWrite';

const NO_RESPONSE = new ApiError(null, { code: 'unreachable' });
const REFUSAL = new ApiError(429, { code: 'rate_limited' });
const BUSY = new ApiError(429, { code: 'busy' });
const FIRST_RESULT = { id: 'record-1', version: 2 };
const LATER_RESULT = { id: 'record-1', version: 3 };
const KEY_REUSED = new ApiError(422, {
  code: 'idempotency_key_reused',
  firstResponse: FIRST_RESULT,
});

/** Returns a `mutationFn` whose calls end with `outcomes`, in order. */
function createRequestMock(...outcomes) {
  return jest.fn(async () => {
    const outcome = outcomes.shift();
    if (outcome instanceof Error) throw outcome;
    return outcome;
  });
}

/** Numbers the idempotency keys in the order of their first use. */
function listKeyIndexes(requestMock) {
  const keys = requestMock.mock.calls.map(([, key]) => key);
  return keys.map((key) => [...new Set(keys)].indexOf(key));
}

function renderWrite(options, queryClient = createQueryClient()) {
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      {children}
      <ConfirmDialogHost />
    </QueryClientProvider>
  );
  return renderHook(() => useWrite(options), { wrapper });
}

async function sendBodies({ result }, ...bodies) {
  for (const body of bodies) {
    await act(async () => {
      result.current.mutate(body);
      await jest.advanceTimersByTimeAsync(10);
    });
  }
}

test('a write without a response has an unknown outcome', async () => {
  const hook = await renderWrite({ mutationFn: createRequestMock(NO_RESPONSE) });

  await sendBodies(hook, { name: 'A' });

  expect(hook.result.current).toMatchObject({
    isOutcomeUnknown: true,
    error: { code: 'outcome_unknown' },
  });
});

test('a request that changes no data stays unreachable', async () => {
  const hook = await renderWrite({
    mutationFn: createRequestMock(NO_RESPONSE),
    changesData: false,
  });

  await sendBodies(hook, { name: 'A' });

  expect(hook.result.current.error.code).toBe('unreachable');
});

test('an unknown outcome invalidates the changed resources', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(PROPERTIES_QUERY_KEY, []);
  const write = buildWrite([PROPERTIES], createRequestMock(NO_RESPONSE));

  await sendBodies(await renderWrite(write, queryClient), { name: 'A' });

  expect(queryClient.getQueryState(PROPERTIES_QUERY_KEY).isInvalidated).toBe(true);
});

test('the outcome is known once the server answers a retry', async () => {
  const hook = await renderWrite({ mutationFn: createRequestMock(NO_RESPONSE, FIRST_RESULT) });

  await sendBodies(hook, { name: 'A' }, { name: 'A' });

  expect(hook.result.current.isOutcomeUnknown).toBe(false);
});

test('the outcome stays unknown if the server is too busy for a retry', async () => {
  const hook = await renderWrite({ mutationFn: createRequestMock(NO_RESPONSE, BUSY) });

  await sendBodies(hook, { name: 'A' }, { name: 'A' });

  expect(hook.result.current).toMatchObject({
    isOutcomeUnknown: true,
    error: { code: 'outcome_unknown' },
  });
});

test.each([
  ['a first attempt', [BUSY], ['A']],
  ['an edit on top of the first result', [NO_RESPONSE, KEY_REUSED, BUSY], ['A', 'B']],
])('%s that a busy server refuses is known to have failed', async (_name, outcomes, bodies) => {
  const hook = await renderWrite({ mutationFn: createRequestMock(...outcomes) });

  await sendBodies(hook, ...bodies);

  expect(hook.result.current).toMatchObject({ isOutcomeUnknown: false, error: { code: 'busy' } });
});

test('the key is kept through changed bodies and refusals, until the write succeeds', async () => {
  const mutationFn = createRequestMock(NO_RESPONSE, REFUSAL, FIRST_RESULT, LATER_RESULT);

  await sendBodies(await renderWrite({ mutationFn }), 'A', 'B', 'C', 'C');

  expect(listKeyIndexes(mutationFn)).toEqual([0, 0, 0, 1]);
});

test('a changed retry of a creation resolves to the first result, after telling the user', async () => {
  const hook = await renderWrite(buildCreation([], createRequestMock(NO_RESPONSE, KEY_REUSED)));

  await sendBodies(hook, { name: 'A' }, { name: 'B' });
  expect(screen.getByText('Your earlier attempt was saved')).toBeOnTheScreen();
  await pressButton('OK');
  await act(() => jest.advanceTimersByTimeAsync(10));

  expect(hook.result.current.data).toEqual(FIRST_RESULT);
});

test('a changed retry of an edit is saved with a new key', async () => {
  const mutationFn = createRequestMock(NO_RESPONSE, KEY_REUSED, LATER_RESULT);
  const hook = await renderWrite({ mutationFn });

  await sendBodies(hook, { name: 'A' }, { name: 'B' });

  expect(listKeyIndexes(mutationFn)).toEqual([0, 0, 1]);
  expect(hook.result.current.data).toEqual(LATER_RESULT);
});

test('an edit builds on the version of the first result, also after a refusal', async () => {
  const mutationFn = createRequestMock(NO_RESPONSE, KEY_REUSED, REFUSAL, LATER_RESULT);
  const bodies = ['A', 'B', 'C'].map((name) => ({ name, version: 1 }));

  await sendBodies(await renderWrite({ mutationFn }), ...bodies);

  expect(mutationFn.mock.calls.map(([body]) => body.version)).toEqual([1, 1, 2, 2]);
});

test('a version above that of the first result is kept', async () => {
  const mutationFn = createRequestMock(NO_RESPONSE, KEY_REUSED, LATER_RESULT);

  await sendBodies(await renderWrite({ mutationFn }), { version: 1 }, { version: 5 });

  expect(mutationFn).toHaveBeenLastCalledWith({ version: 5 }, expect.any(String));
});

test('each subject keeps its own key', async () => {
  const mutationFn = createRequestMock(NO_RESPONSE, LATER_RESULT, FIRST_RESULT);

  await sendBodies(await renderWrite({ mutationFn, getSubject: (id) => id }), 'A', 'B', 'A');

  expect(listKeyIndexes(mutationFn)).toEqual([0, 1, 0]);
});

test('the key of a subject outlives the component', async () => {
  const mutationFn = createRequestMock(NO_RESPONSE, FIRST_RESULT);
  const write = { mutationFn, getSubject: (id) => id };
  const firstHook = await renderWrite(write);
  await sendBodies(firstHook, 'A');
  await firstHook.unmount();

  await sendBodies(await renderWrite(write), 'A');

  expect(listKeyIndexes(mutationFn)).toEqual([0, 0]);
});
