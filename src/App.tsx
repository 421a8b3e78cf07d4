import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootView } from './components/layout/RootView';
import { fontSources } from './constants/typography';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform';
import { StartupErrorScreen } from './screens/shared/StartupErrorScreen';
import { type Services, startServices } from './services/startServices';
import { AppLockProvider } from './store/AppLockContext';
import { ServicesContext } from './store/ServicesContext';
import { ThemeProvider } from './store/ThemeContext';
import { ToastProvider } from './store/ToastContext';

interface AppProps {
  platform: Platform;
  /** Called when the first screen, or the startup error, has rendered. */
  onReady?: () => void;
}

export function App({ platform, onReady }: AppProps) {
  const [startup, setStartup] = useState<'pending' | 'failed' | Services>(
    'pending',
  );

  useEffect(() => {
    if (startup === 'pending') {
      Promise.all([startServices(platform), loadAsync(fontSources)]).then(
        ([services]) => setStartup(services),
        (error: unknown) => {
          console.error('Startup failed:', error);
          setStartup('failed');
        },
      );
    } else {
      onReady?.();
    }
  }, [platform, startup, onReady]);

  if (startup === 'pending') {
    return null;
  }
  return (
    <SafeAreaProvider>
      {startup === 'failed' ? (
        <StartupErrorScreen onRetry={() => setStartup('pending')} />
      ) : (
        <ServicesContext value={startup}>
          <ThemeProvider>
            <RootView>
              <AppLockProvider>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </AppLockProvider>
            </RootView>
          </ThemeProvider>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}
