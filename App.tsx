import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from './src/AppProviders';
import { ErrorBoundary } from './src/components/error/ErrorBoundary';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import type { Services } from './src/services/services';
import { fontAssets } from './src/styles/fonts';

/** Mounted once the stored data is loaded. If the fonts fail to load, the system font is used. */
function AppContent({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  // The boundary is below the effect, which a failed first render would otherwise skip.
  // Cached data that caused a render error would cause it again, so a reset discards it.
  return (
    <ErrorBoundary onReset={() => services.queryPersister.clear()}>
      <NavigationRoot />
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <AppContent services={services} />
    </AppProviders>
  );
}
