import { SplashScreen, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider, OverlayHost, ScreenFocusContext, ToastProvider, useTheme } from '../../ui';
import { BadgeCelebration } from '../badges';
import { ExpenseMonthProvider } from '../expenses';
import { AppStateProvider } from './AppStateProvider';
import { BackgroundTasks } from './BackgroundTasks';
import { PetGate } from './PetGate';
import { Reminders } from './Reminders';
import { StoreProvider } from './StoreProvider';
import { useSplashUntilFontsLoad } from './useSplashUntilFontsLoad';

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactElement | null {
  const { colors } = useTheme();
  const isReady = useSplashUntilFontsLoad();

  if (!isReady) return null;
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
          // Forms are not native modals, which iOS would draw above the toasts and sheets.
          animation: route.name.endsWith('/edit') ? 'fade_from_bottom' : 'default',
        })}
        screenLayout={({ route, navigation, children }) => (
          <ScreenFocusContext value={navigation.isFocused}>
            <PetGate routeName={route.name}>{children}</PetGate>
          </ScreenFocusContext>
        )}
      />
      <BackgroundTasks />
      <Reminders />
      <BadgeCelebration />
    </>
  );
}

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider>
            <AppStateProvider>
              <ToastProvider>
                <OverlayHost>
                  <DialogProvider>
                    <ExpenseMonthProvider>
                      <RootStack />
                    </ExpenseMonthProvider>
                  </DialogProvider>
                </OverlayHost>
              </ToastProvider>
            </AppStateProvider>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
