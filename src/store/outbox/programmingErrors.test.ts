import {expectLoggedError} from '../../../dev/testing/loggedErrors';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {
  waitForRetries,
  waitUntilIdle,
} from '../../../dev/testing/store/TestPhone';
import * as attempts from '../../domain/outbox/attempts';
import {retryTransaction} from './transactionWrites';

const CREATE = 'POST /transactions';

function throwTypeError(): never {
  throw new TypeError('Simulated bug');
}

/** Saves a transaction whose creation commits, after which the replay throws. */
async function saveWithFailingReplay() {
  const app = await startSignedInPhone();
  jest.spyOn(attempts, 'completeAttempt').mockImplementation(throwTypeError);
  const reference = await app.phone.saveForm();
  expectLoggedError('TypeError: Simulated bug');
  return {...app, reference};
}

afterEach(() => {
  jest.mocked(attempts.completeAttempt).mockRestore();
});

describe('a programming error during replay', () => {
  it('is not retried', async () => {
    const {network} = await saveWithFailingReplay();

    await waitForRetries();

    expect(network.listRequests(CREATE)).toHaveLength(1);
  });

  it('is shown on the transaction and in a notice', async () => {
    const {phone, reference} = await saveWithFailingReplay();

    expect(phone.getView(reference).sync_error).toBe('unexpected_error');
    expect(phone.state.outbox.notices).toMatchObject([
      {code: 'unexpected_error'},
    ]);
  });

  it('is not retried if suspending the item throws too', async () => {
    jest.spyOn(attempts, 'suspendItem').mockImplementationOnce(throwTypeError);
    const {network} = await saveWithFailingReplay();

    await waitForRetries();

    expect(network.listRequests(CREATE)).toHaveLength(1);
  });

  it('does not duplicate a committed upload when the user retries', async () => {
    const {server, phone} = await startSignedInPhone();
    const {completeAttempt} = attempts;
    jest
      .spyOn(attempts, 'completeAttempt')
      .mockImplementationOnce(completeAttempt)
      .mockImplementationOnce(throwTypeError);
    const reference = await phone.saveForm({
      addedAttachments: [await phone.takePhoto()],
    });
    expectLoggedError('TypeError: Simulated bug');

    await phone.dispatch(retryTransaction(phone.getView(reference)));
    await waitUntilIdle();

    expect(server.listTransactions()).toMatchObject([
      {status: 'pending', attachment_count: 1},
    ]);
  });
});
