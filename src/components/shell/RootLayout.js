import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAccount, useAppearance } from '../../data/account/accountHooks.js';
import { DataProvider } from '../../data/runtime/DataProvider.js';
import { useAppFonts } from '../../theme/useAppFonts.js';
import { MediaProvider } from '../attachments/MediaContext.js';
import { MediaHost } from '../attachments/MediaHost.js';
import { AppTheme } from './AppTheme.js';
import { useHomePath } from './useHomePath.js';

SplashScreen.preventAutoHideAsync();

function RootStack() {
  const [appearance] = useAppearance();
  const { isSessionExpired } = useAccount();
  const homePath = useHomePath();

  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);

  return (
    <AppTheme appearance={appearance}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={homePath === '/'}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={homePath === '/welcome'}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={homePath === '/sign-in' || isSessionExpired}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sso" />
        </Stack.Protected>
      </Stack>
      <MediaHost />
    </AppTheme>
  );
}

/** The splash screen stays until the fonts and the stored session are loaded. */
export function RootLayout() {
  const areFontsReady = useAppFonts();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DataProvider>
          <MediaProvider>{areFontsReady && <RootStack />}</MediaProvider>
        </DataProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
