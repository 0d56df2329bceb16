import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashScreen } from './src/screens/failure/CrashScreen';
import { ToastProvider } from './src/components/feedback/ToastProvider';
import {
  PlatformViewsContext,
  type PlatformViews,
} from './src/components/platform-views';
import { RuntimeContext, useRuntime } from './src/hooks/use-runtime';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useStoreSelector } from './src/redux/store-hooks';
import type { AppRuntime } from './src/runtime/app-runtime';
import { ThemeProvider } from './src/themes/theme-provider';

interface AppProps {
  runtime: AppRuntime;
  views: PlatformViews;
}

export function App({ runtime, views }: AppProps): React.JSX.Element {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <PlatformViewsContext value={views}>
            <I18nextProvider i18n={runtime.i18n}>
              <Provider store={runtime.store}>
                <PersistGate persistor={runtime.persistor}>
                  <ThemedScreens />
                </PersistGate>
              </Provider>
            </I18nextProvider>
          </PlatformViewsContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedScreens(): React.JSX.Element {
  const { device } = useRuntime();
  const themePreference = useStoreSelector(state => state.preferences.theme);

  function handleRenderError(error: unknown): void {
    device.crashReporter.recordError(error, 'render');
    void device.hideSplashScreen();
  }

  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={handleRenderError}
      >
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
