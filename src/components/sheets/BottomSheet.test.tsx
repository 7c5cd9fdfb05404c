import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeProvider} from 'react-native-paper';
import '../../i18n/i18n';
import {lightTheme} from '../../styles/theme';
import {Button} from '../common/Button';
import {BottomSheet} from './BottomSheet';
import {SheetHost} from './SheetHost';

jest.useFakeTimers();

const onPress = jest.fn();
beforeEach(() => jest.clearAllMocks());

function TestScreen({isOpen = true, buttonLabel = 'Confirm'}) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider theme={lightTheme}>
        <SheetHost>
          <Button label="Behind" onPress={onPress} />
          {isOpen && (
            <BottomSheet
              title="Title"
              footer={<Button label={buttonLabel} onPress={onPress} />}
              onDismiss={onPress}
            />
          )}
        </SheetHost>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function expectGuardedFor400Ms(label: string) {
  advanceTime(399);
  fireEvent.press(screen.getByLabelText(label));
  expect(onPress).not.toHaveBeenCalled();

  advanceTime(1);
  fireEvent.press(screen.getByLabelText(label));
  expect(onPress).toHaveBeenCalledTimes(1);
}

test.each(['Confirm', 'Dismiss'])(
  "a new sheet's %s takes no touches for 400 ms",
  label => {
    render(<TestScreen />);

    expectGuardedFor400Ms(label);
  },
);

test('a button takes no touches for 400 ms after its label changes', () => {
  render(<TestScreen />);
  advanceTime(1000);

  screen.rerender(<TestScreen buttonLabel="Cancel" />);

  expectGuardedFor400Ms('Cancel');
});

test('the screen takes no touches for 400 ms after a sheet closes', () => {
  render(<TestScreen />);
  advanceTime(1000);

  screen.rerender(<TestScreen isOpen={false} />);

  expectGuardedFor400Ms('Behind');
});

test('the heading takes screen-reader focus once the sheet is open', () => {
  render(<TestScreen />);

  advanceTime(1000);

  expect(
    jest.mocked(AccessibilityInfo).sendAccessibilityEvent.mock.calls,
  ).toMatchObject([[{props: {role: 'heading'}}, 'focus']]);
});

test.each(['Title', 'Confirm'])(
  'the fixed text "%s" scales up to 140%%',
  text => {
    render(<TestScreen />);

    expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', 1.4);
  },
);
