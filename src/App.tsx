import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ErrorBoundary} from './components/feedback/ErrorBoundary';
import {ToastHost} from './components/feedback/toast';
import {KeyboardAvoidingRoot} from './components/layout/KeyboardAvoidingRoot';
import {FormattersContainer} from './containers/settings/FormattersContainer';
import {ThemeContainer} from './containers/settings/ThemeContainer';
import {StudentNamesContainer} from './containers/students/StudentNamesContainer';
import {PlatformContext} from './hooks/usePlatform';
import './i18n/i18n';
import {RootNavigator} from './navigation/RootNavigator';
import type {AppPlatform} from './platform/platform';
import {createAppStore} from './store/createAppStore';

export function App({platform}: {platform: AppPlatform}) {
  const [{store, startApp}] = useState(() => createAppStore(platform));
  useEffect(() => startApp(), [startApp]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <StoreProvider store={store}>
            <FormattersContainer>
              <StudentNamesContainer>
                <ThemeContainer>
                  <KeyboardAvoidingRoot>
                    <ToastHost>
                      <ErrorBoundary logger={platform.logger}>
                        <RootNavigator />
                      </ErrorBoundary>
                    </ToastHost>
                  </KeyboardAvoidingRoot>
                </ThemeContainer>
              </StudentNamesContainer>
            </FormattersContainer>
          </StoreProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
