import {fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {Text} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {expectLoggedError} from '../../../dev/testing/loggedErrors';
import '../../i18n/i18n';
import {lightTheme} from '../../styles/theme';
import {TouchGuardDurationContext} from '../common/TouchGuard';
import {ErrorBoundary} from './ErrorBoundary';

const RENDERING_ERROR = new Error('Simulated rendering error');

function renderFailingContent() {
  const logger = {logError: jest.fn(), logWarning: jest.fn()};
  const Content = jest.fn((): ReactNode => {
    throw RENDERING_ERROR;
  });
  render(
    <PaperProvider theme={lightTheme}>
      <TouchGuardDurationContext value={0}>
        <ErrorBoundary logger={logger}>
          <Content />
        </ErrorBoundary>
      </TouchGuardDurationContext>
    </PaperProvider>,
  );
  // React logs every error that a boundary catches.
  expectLoggedError(RENDERING_ERROR.message);
  return {logger, Content};
}

it('logs a rendering error', () => {
  const {logger} = renderFailingContent();

  expect(logger.logError).toHaveBeenCalledWith(
    'Rendering failed',
    RENDERING_ERROR,
  );
});

it('remounts its children after a rendering error', () => {
  const {Content} = renderFailingContent();

  Content.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByRole('button', {name: 'Back to start'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
