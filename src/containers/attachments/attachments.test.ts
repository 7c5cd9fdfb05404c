import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {pressButton} from '../../../dev/testing/controls';
import {renderSignedInApp, restartApp} from '../../../dev/testing/renderApp';

describe('a photo that is lost to termination in the camera', () => {
  async function terminateInCamera() {
    const {platform} = await renderSignedInApp('staff');
    const pickFiles = jest
      .spyOn(platform.attachmentPicker, 'pickFiles')
      .mockReturnValue(new Promise(() => undefined));
    await pressButton('Add entry');
    await pressButton('Camera');
    await waitFor(() => expect(pickFiles).toHaveBeenCalled());
    restartApp(platform);
    await screen.findByText('OK');
  }

  test('is reported in a sheet, and not as a restored form', async () => {
    await terminateInCamera();

    expect(
      await screen.findByLabelText(/but the receipt wasn’t added/),
    ).toHaveProp('role', 'dialog');
    expect(screen.queryByText(/you were working on/)).toBeNull();
  });

  test('stays reported in the form after the sheet closes', async () => {
    await terminateInCamera();

    await pressButton('OK');

    await screen.findByRole('button', {name: 'Camera'});
    expect(screen.getByText(/closed Ledgerline before/)).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  async function openUnsentPdf() {
    const {platform} = await renderSignedInApp('staff');
    await pressButton('Add entry');
    await pressButton('PDF');
    await pressButton('Receipt 1');
    return {platform, pdfViewer: await screen.findByTestId('pdf-viewer')};
  }

  const getPager = () => screen.UNSAFE_getByType(FlatList);

  test('does not page while a PDF is zoomed', async () => {
    const {pdfViewer} = await openUnsentPdf();

    fireEvent(pdfViewer, 'zoomChange', true);

    expect(getPager().props).toMatchObject({scrollEnabled: false});
  });

  test('keeps a PDF attached when it is paged out of view', async () => {
    await openUnsentPdf();

    expect(getPager().props).toMatchObject({removeClippedSubviews: false});
  });

  test.each([
    ['protected', /protected by a password/],
    ['damaged', /is damaged/],
  ])('explains that a PDF is %s', async (reason, expectedText) => {
    const {pdfViewer} = await openUnsentPdf();

    fireEvent(pdfViewer, 'error', reason);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shares an unreadable PDF from the cache, and keeps its unsent file', async () => {
    const {platform, pdfViewer} = await openUnsentPdf();
    const {shareSheet, fileStore} = platform;
    fireEvent(pdfViewer, 'error', 'protected');

    await pressButton('Open in another app');

    await waitFor(() =>
      expect(shareSheet.shareFile).toHaveBeenCalledWith(
        {area: 'cache', path: fileStore.listPaths('cache')[0]},
        'application/pdf',
      ),
    );
    expect(fileStore.listPaths('documents')).toHaveLength(1);
  });
});
