import {AxiosError, type AxiosAdapter} from 'axios';
import {createTestPlatform} from '../../dev/testing/createTestPlatform';
import {createTestServer} from '../../dev/testing/createTestServer';
import {addClientId, type ApiRequest} from './apiRequest';
import {createHttpClient} from './httpClient';

/** A null `status` is a lost response. */
type Attempt = [request: ApiRequest, status: number | null];

const submissionId = '0f94e990-88c2-4dee-90bd-c7cd8dd61769';

function buildAccountRequest(name: string): ApiRequest {
  const data = {client_id: submissionId, name, opening_minor: 0};
  return {method: 'post', url: '/money-accounts', data};
}

function buildFeeRequest(feeMinor: number): ApiRequest {
  const data = {
    client_id: submissionId,
    current_fee_minor: 12_000,
    interval_months: 1,
    fee_minor: feeMinor,
    first_month: '2026-04',
  };
  return {method: 'post', url: '/fee-changes', data};
}

async function getLastFailureCode(...attempts: Attempt[]) {
  const statuses = attempts.map(([, status]) => status);
  const httpAdapter: AxiosAdapter = config => {
    const status = statuses.shift();
    return status
      ? Promise.resolve({status, statusText: '', headers: {}, data: {}, config})
      : Promise.reject(new AxiosError('Network Error'));
  };
  const sendRequest = createHttpClient({
    ...createTestPlatform(createTestServer()),
    httpAdapter,
  });
  const results = [];
  for (const [request] of attempts) {
    results.push(await sendRequest(request));
  }
  return results.at(-1)?.error?.code;
}

const ORIGINAL = buildAccountRequest('Bank');
const EDITED = buildAccountRequest('Savings');

test('an edited retry keeps its client_id', () => {
  expect(addClientId({name: 'Ben', submissionId}).client_id).toBe(
    addClientId({name: 'Ada', submissionId}).client_id,
  );
});

test('an unchanged retry succeeds when it is replayed', async () => {
  const code = await getLastFailureCode([ORIGINAL, null], [ORIGINAL, 200]);

  expect(code).toBeUndefined();
});

test('an edited retry succeeds if it creates the record', async () => {
  const code = await getLastFailureCode([ORIGINAL, null], [EDITED, 201]);

  expect(code).toBeUndefined();
});

test.each([null, 504])(
  'an edited retry after status %s fails when it is replayed',
  async status => {
    const code = await getLastFailureCode([ORIGINAL, status], [EDITED, 200]);

    expect(code).toBe('earlier_values_saved');
  },
);

test('repeating a replayed edit fails again', async () => {
  const code = await getLastFailureCode(
    [ORIGINAL, null],
    [EDITED, 200],
    [EDITED, 200],
  );

  expect(code).toBe('earlier_values_saved');
});

test('a rejected body does not count as possibly saved', async () => {
  const code = await getLastFailureCode(
    [ORIGINAL, 422],
    [EDITED, null],
    [EDITED, 200],
  );

  expect(code).toBeUndefined();
});

test('the saved values are unknown after lost responses to two bodies', async () => {
  const code = await getLastFailureCode(
    [ORIGINAL, null],
    [EDITED, null],
    [EDITED, 200],
  );

  expect(code).toBe('saved_values_unknown');
});

test('the saved values are unknown after an edited retry of a fee change', async () => {
  const code = await getLastFailureCode(
    [buildFeeRequest(13_000), null],
    [buildFeeRequest(14_000), 200],
  );

  expect(code).toBe('saved_values_unknown');
});
