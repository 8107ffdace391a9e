import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppProviders } from '../src/AppProviders';
import { createTestServices, type Fakes } from './createTestServices';
import { ensureFakeTimers } from './fakeTimers';

const Stack = createNativeStackNavigator();

/** Renders `element` as a focused screen inside the app's providers. */
export async function renderWithProviders(element: ReactElement, fakes: Fakes = {}) {
  ensureFakeTimers();
  const context = createTestServices(fakes);

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={context.services}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">
              {() => <View testID="test-screen">{children}</View>}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  const view = render(element, { wrapper: Wrapper });
  await screen.findByTestId('test-screen');
  return { ...view, ...context, user: userEvent.setup() };
}
