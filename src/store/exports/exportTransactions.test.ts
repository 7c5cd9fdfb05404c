import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {exportTransactions} from './exportTransactions';

const OPTIONS = {
  format: 'csv',
  filters: {q: 'a&b'},
  fileBaseName: '../Rock/Pop',
} as const;

describe('exportTransactions', () => {
  it('shares the filtered export under a name that is not a path', async () => {
    const {phone, fileStore, shareSheet} = await startSignedInPhone();
    const downloadFile = jest
      .spyOn(fileStore, 'downloadFile')
      .mockResolvedValue({status: 200, headers: new Headers()});

    await phone.dispatch(exportTransactions(OPTIONS));

    expect(downloadFile.mock.lastCall?.[0].url).toBe(
      'https://ledgerline.test/exports/transactions?q=a%26b&format=csv',
    );
    expect(shareSheet.shareFile).toHaveBeenCalledWith(
      {area: 'cache', path: 'downloads/exports/..-Rock-Pop.csv'},
      'text/csv',
    );
  });

  it('reports a cancellation as a result, not a failure', async () => {
    const {phone} = await startSignedInPhone();
    const controller = new AbortController();

    const result = phone.dispatch(
      exportTransactions({...OPTIONS, signal: controller.signal}),
    );
    controller.abort();

    expect(await result).toBe('cancelled');
  });

  it('rejects and shares nothing if the server fails', async () => {
    const {phone, network, shareSheet} = await startSignedInPhone();
    network.failNextRequest({errorCode: 'service_unavailable'});

    await expect(
      phone.dispatch(exportTransactions(OPTIONS)),
    ).rejects.toMatchObject({code: 'service_unavailable'});
    expect(shareSheet.shareFile).not.toHaveBeenCalled();
  });
});
