import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from './src/AppProviders';
import { ErrorBoundary } from './src/components/error/ErrorBoundary';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import type { Services } from './src/services/services';
import { fontAssets } from './src/styles/fonts';

/** Mounted once the stored data is loaded. If the fonts fail to load, the system font is used. */
function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <NavigationRoot /> : null;
}

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      {/* Cached data that caused a render error would cause it again, so a reset discards it. */}
      <ErrorBoundary onReset={() => services.queryPersister.clear()}>
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}
