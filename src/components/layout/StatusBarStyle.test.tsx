import {render, screen} from '@testing-library/react-native';
import {Platform, StatusBar} from 'react-native';
import {StatusBarStyle} from './StatusBarStyle';

test('iOS receives the style from a native screen', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<StatusBarStyle content="light" />);

  expect(screen.toJSON()).toMatchObject({
    children: [{type: 'RNSScreen', props: {statusBarStyle: 'light'}}],
  });
});

test('Android receives the style from StatusBar', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const pushStackEntry = jest.spyOn(StatusBar, 'pushStackEntry');

  render(<StatusBarStyle content="light" />);

  expect(pushStackEntry).toHaveBeenCalledWith({barStyle: 'light-content'});
});
