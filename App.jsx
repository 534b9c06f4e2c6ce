import { useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { client } from './src/api/client';
import { ToastHost } from './src/components/ToastHost';
import './src/i18n';
import { SessionRoot } from './src/navigation/SessionRoot';
import { CrashScreen } from './src/screens/Crash/CrashScreen';
import { ServicesContext } from './src/services/ServicesContext';
import { colors } from './src/theme';

/** services are the platform's adapters; src/services/nativeServices.js lists them. */
export function App({ services }) {
  useLayoutEffect(() => {
    client.defaults.baseURL = services.apiUrl;
  }, [services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={error => services.crashReports.recordError(error)}
          >
            <SessionRoot />
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.brand },
});
