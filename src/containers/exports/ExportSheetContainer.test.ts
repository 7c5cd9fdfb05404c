import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

test('an export claims no success, because its share may have been cancelled', async () => {
  const {platform} = await renderSignedInApp('staff');
  jest
    .spyOn(platform.fileStore, 'downloadFile')
    .mockResolvedValue({status: 200});
  const showToast = jest.spyOn(Toast, 'show');
  fireEvent.press(screen.getByLabelText('Reports'));
  fireEvent.press(await screen.findByRole('button', {name: 'Export entries'}));

  fireEvent.press(await screen.findByText('Export and share'));

  await waitFor(() => expect(screen.queryByText('Format')).toBeNull());
  expect(platform.shareSheet.shareFile).toHaveBeenCalled();
  expect(showToast).not.toHaveBeenCalled();
});
