import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useAppSelector} from '../../hooks/useAppStore';
import {darkTheme, lightTheme} from '../../styles/theme';

export function ThemeContainer({children}: {children: ReactNode}) {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.device.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </PaperProvider>
  );
}
