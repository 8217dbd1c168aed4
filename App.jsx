import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createLiveFeed } from './src/api/liveFeed';
import { ThemeRoot } from './src/components/ThemeRoot';
import { Router } from './src/router/Router';
import { openDeviceServices, watchDevice } from './src/stores/device';
import { ServicesContext } from './src/stores/hooks';

/** Phones always use the live feed; the preview and the tests pass another. */
export function App({ createFeed = createLiveFeed, isSample = false }) {
  const [services, setServices] = useState(null);

  useEffect(() => {
    openDeviceServices({ createFeed, isSample }).then(setServices);
  }, [createFeed, isSample]);
  useEffect(() => (services ? watchDevice(services) : undefined), [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeRoot>
        <SafeAreaProvider>
          {services && (
            <ServicesContext value={services}>
              <Router />
            </ServicesContext>
          )}
        </SafeAreaProvider>
      </ThemeRoot>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
