import {act} from '@testing-library/react-native';
import {renderDataHook} from '../../../dev/testing/store/renderDataHook';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {toAttachmentView} from '../../domain/attachments/attachments';
import {useAttachmentUri} from './useAttachmentUri';

const CONTENT = Uint8Array.of(0xff, 0xd8, 0xff, 7);

async function queuePhoto() {
  const context = await startSignedInPhone();
  await context.phone.setOnline(false);
  const photo = await context.phone.takePhoto(CONTENT);
  await context.phone.saveForm({addedAttachments: [photo]});
  return {...context, attachment: toAttachmentView(photo)};
}

describe('useAttachmentUri', () => {
  it('shows a local file before and after its upload, without a download', async () => {
    const {phone, network, fileStore, attachment} = await queuePhoto();
    const uri = await renderDataHook(phone, () => useAttachmentUri(attachment));
    expect(fileStore.readFile(uri.current.data ?? '')).toEqual(CONTENT);

    await act(() => phone.setOnline(true));

    expect(fileStore.readFile(uri.current.data ?? '')).toEqual(CONTENT);
    expect(network.listRequests('GET /media/{id}')).toEqual([]);
  });

  it('downloads a thumbnail without caching it as the original', async () => {
    const {phone, network, fileStore, attachment} = await queuePhoto();
    await phone.setOnline(true);
    fileStore.clearCache();

    await renderDataHook(phone, () =>
      useAttachmentUri(attachment, 'thumbnail'),
    );
    await renderDataHook(phone, () => useAttachmentUri(attachment));

    const requests = network.listRequests('GET /media/{id}');
    expect(requests.map(({query}) => query)).toEqual([{size: 'thumbnail'}, {}]);
  });

  it('uses a cached original as its thumbnail while offline', async () => {
    const {phone, fileStore, attachment} = await queuePhoto();
    await phone.setOnline(true);
    await phone.setOnline(false);

    const uri = await renderDataHook(phone, () =>
      useAttachmentUri(attachment, 'thumbnail'),
    );

    expect(fileStore.readFile(uri.current.data ?? '')).toEqual(CONTENT);
  });

  it('refreshes an expired token to download a stored file', async () => {
    const {server, phone, fileStore, attachment} = await queuePhoto();
    await phone.setOnline(true);
    fileStore.clearCache();
    server.expireAccessTokens();

    const uri = await renderDataHook(phone, () => useAttachmentUri(attachment));

    expect(fileStore.readFile(uri.current.data ?? '')).toEqual(CONTENT);
  });

  it('does not delay the outbox with a stalled download', async () => {
    const {phone, network, fileStore, attachment} = await queuePhoto();
    await phone.setOnline(true);
    fileStore.clearCache();
    network.holdNextResponse('GET /media/{id}');
    await renderDataHook(phone, () => useAttachmentUri(attachment));

    await act(() => phone.saveForm());

    expect(phone.unsentViews).toEqual([]);
  });

  it('repeats a failed download after a reconnect', async () => {
    const {phone, fileStore, attachment} = await queuePhoto();
    await phone.setOnline(true);
    fileStore.clearCache();
    await phone.setOnline(false);
    const uri = await renderDataHook(phone, () => useAttachmentUri(attachment));
    expect(uri.current.failure?.code).toBe('network_error');

    await act(() => phone.setOnline(true));

    expect(fileStore.readFile(uri.current.data ?? '')).toEqual(CONTENT);
  });
});
