import {
  expectLoggedError,
  takeLoggedErrors,
} from '../../dev/testing/loggedErrors';
import {startSignedInPhone} from '../../dev/testing/store/startSignedInPhone';
import {toApiFailure} from '../domain/failure';
import {setAppearance} from './deviceSlice';
import {schoolApi} from './school/schoolApi';

test('an exception in a query is logged and not reported as a network error', async () => {
  const {phone, network} = await startSignedInPhone();
  jest
    .spyOn(network, 'sendRequest')
    .mockRejectedValueOnce(new TypeError('Simulated bug'));

  const {error} = await phone.dispatch(
    schoolApi.endpoints.listCurrencies.initiate(),
  );

  expect(toApiFailure(error).code).toBe('unexpected_error');
  expect(takeLoggedErrors()).toContainEqual(
    expect.stringMatching(/An endpoint threw.*Simulated bug/),
  );
});

test('a network error is not logged', async () => {
  const {phone, network} = await startSignedInPhone();
  network.failNextRequest('lose_request');

  const {error} = await phone.dispatch(
    schoolApi.endpoints.listCurrencies.initiate(),
  );

  expect(toApiFailure(error).code).toBe('network_error');
  expect(takeLoggedErrors()).toEqual([]);
});

test('a failed background write is logged', async () => {
  const {phone, keyValueStore} = await startSignedInPhone();
  jest
    .spyOn(keyValueStore, 'setItem')
    .mockRejectedValueOnce(new Error('I/O error'));

  await phone.dispatch(setAppearance('dark'));

  expectLoggedError('I/O error');
});

test.each([
  ['appearance', 'Reading appearance failed'],
  ['persist:offline-cache', 'Reading the offline cache failed'],
])('a corrupt value at key %s is logged', async (key, expectedText) => {
  const {phone, keyValueStore} = await startSignedInPhone();
  keyValueStore.items.set(key, '{"truncat');

  await phone.restartApp();

  expectLoggedError(expectedText);
});
