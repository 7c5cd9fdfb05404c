import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {waitForRetries} from '../../../dev/testing/store/TestPhone';
import type {TestPhone} from '../../../dev/testing/store/TestPhone';
import type {TransactionReference} from '../../domain/transactions/transactionView';
import {deleteTransaction, discardChanges} from './transactionWrites';

async function changeAmountAndAddPhoto(
  phone: TestPhone,
  reference: TransactionReference,
) {
  await phone.saveForm({
    original: phone.getView(reference),
    values: {amount_minor: 9900},
    addedAttachments: [await phone.takePhoto()],
  });
}

it('sends nothing for a queued change that was discarded', async () => {
  const {server, phone, fileStore} = await startSignedInPhone();
  const reference = await phone.saveForm({isDraft: true});
  await phone.setOnline(false);
  await changeAmountAndAddPhoto(phone, reference);

  await phone.dispatch(discardChanges(phone.getView(reference)));
  await phone.setOnline(true);

  expect(server.listTransactions()).toMatchObject([{version: 1}]);
  expect(fileStore.listPaths('documents')).toEqual([]);
});

it.each([
  ['draft', 'PATCH /transactions/{id}'],
  ['pending', 'POST /transactions/{id}/withdraw'],
])(
  'restores a %s transaction after a lost response to %s',
  async (status, signature) => {
    const {server, phone, network} = await startSignedInPhone();
    const reference = await phone.saveForm({isDraft: status === 'draft'});
    network.failNextRequest('lose_response', signature);
    await changeAmountAndAddPhoto(phone, reference);

    await phone.dispatch(discardChanges(phone.getView(reference)));
    await waitForRetries();

    expect(server.listTransactions()).toMatchObject([
      {status, amount_minor: 4550, attachment_count: 0},
    ]);
  },
);

it('stops retrying a discarded upload that the server cannot store', async () => {
  const {phone, network} = await startSignedInPhone();
  const reference = await phone.saveForm({isDraft: true});
  network.selectFault = ({file}) => file && {errorCode: 'storage_unavailable'};
  await changeAmountAndAddPhoto(phone, reference);

  await phone.dispatch(discardChanges(phone.getView(reference)));
  await waitForRetries();

  expect(phone.unsentViews).toEqual([]);
});

it('rejects with already_sent after a deletion was attempted', async () => {
  const {phone, network} = await startSignedInPhone();
  const view = phone.getView(await phone.saveForm({isDraft: true}));
  const response = network.holdNextResponse('DELETE /transactions/{id}');
  await phone.dispatch(deleteTransaction(view));
  await response.handled;

  await expect(phone.dispatch(discardChanges(view))).rejects.toMatchObject({
    code: 'already_sent',
  });
});
