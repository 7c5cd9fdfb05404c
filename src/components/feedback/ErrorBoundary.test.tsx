import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import '../../i18n/i18n';
import {lightTheme} from '../../styles/theme';
import {ErrorBoundary} from './ErrorBoundary';

it('remounts its children after a rendering error', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Simulated rendering error');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <PaperProvider theme={lightTheme}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </PaperProvider>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Back to start'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
