import {act} from '@testing-library/react-native';
import {renderDataHook} from '../../../dev/testing/store/renderDataHook';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {transactionsApi} from '../../store/transactions/transactionsApi';
import {MAX_CACHED_DETAILS} from '../../store/offlineCacheSlice';
import {useTransactionDetail} from './useTransactionDetail';

const GET_DETAIL = 'GET /transactions/{id}';

describe('useTransactionDetail', () => {
  it('follows a reference without an id through its synchronisation', async () => {
    const {phone} = await startSignedInPhone();
    await phone.setOnline(false);
    const reference = await phone.saveForm();
    const detail = await renderDataHook(phone, () =>
      useTransactionDetail(reference),
    );
    expect(detail.current.data).toMatchObject({
      number: null,
      display_status: 'queued',
    });

    await act(() => phone.setOnline(true));

    expect(detail.current.data).toMatchObject({
      number: 1,
      display_status: 'pending',
    });
  });

  it('shows the list row before the response arrives', async () => {
    const {server, phone, network} = await startSignedInPhone();
    const transaction = server.addTransaction(server.staff);
    await phone.restartApp();
    network.holdNextResponse(GET_DETAIL);

    const detail = await renderDataHook(phone, () =>
      useTransactionDetail(transaction),
    );

    expect(detail.current.data).toMatchObject({
      amount_minor: 4550,
      is_complete: false,
    });
  });

  it('hides the cached record after a 404', async () => {
    const {phone, network} = await startSignedInPhone();
    const reference = await phone.saveForm();
    await phone.restartApp();
    network.failNextRequest({errorCode: 'not_found'}, GET_DETAIL);

    const detail = await renderDataHook(phone, () =>
      useTransactionDetail(reference),
    );

    expect(detail.current).toMatchObject({
      data: undefined,
      failure: {code: 'not_found'},
    });
  });

  it('keeps only the most recently opened details for offline use', async () => {
    const {server, phone} = await startSignedInPhone();
    const ids = Array.from(
      {length: MAX_CACHED_DETAILS + 1},
      () => server.addTransaction(server.staff).id,
    );

    for (const id of ids) {
      await phone.dispatch(
        transactionsApi.endpoints.getTransaction.initiate(id),
      );
    }

    expect(phone.state.offlineCache.details.map(({id}) => id)).toEqual(
      ids.slice(1).reverse(),
    );
  });
});
