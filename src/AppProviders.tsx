import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/ui/toast/ToastHost';
import { ServicesProvider } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { i18n } from './i18n/i18n';
import type { Services } from './services/services';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              {children}
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
