import {fireEvent, render, screen} from '@testing-library/react-native';
import {expectLoggedError} from '../../../../dev/testing/loggedErrors';
import {PdfViewer} from './PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer() {
  const callbacks = {onZoomChange: jest.fn(), onError: jest.fn()};
  render(<PdfViewer uri="file:///cache/1.pdf" {...callbacks} />);
  return callbacks;
}

test.each([
  [2, true],
  [1.000001, false],
])('the scale %f is reported as zoomed: %s', (scale, isZoomed) => {
  const {onZoomChange} = renderViewer();

  fireEvent(screen.root, 'scaleChanged', scale);

  expect(onZoomChange).toHaveBeenCalledWith(isZoomed);
});

test.each([
  ['Password required or incorrect password.', 'protected'],
  ['Load pdf failed. path=/cache/1.pdf', 'damaged'],
])('the error "%s" is reported as %s', (message, reason) => {
  const {onError} = renderViewer();

  fireEvent(screen.root, 'error', new Error(message));

  expect(onError).toHaveBeenCalledWith(reason);
  expectLoggedError(message);
});
