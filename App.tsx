import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/app/ErrorBoundary';
import {ThemeProvider} from './src/components/app/ThemeProvider';
import {StoresContext} from './src/hooks/useStores';
import {AppShell} from './src/navigation/AppShell';
import type {Services} from './src/ports/Services';
import {createStores} from './src/stores/createStores';

export function App({services}: {services: Services}) {
  const [stores] = useState(() => createStores(services));
  useEffect(() => stores.connect(), [stores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <ThemeProvider>
            <ErrorBoundary onError={() => stores.light.stop()}>
              <AppShell />
            </ErrorBoundary>
          </ThemeProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
