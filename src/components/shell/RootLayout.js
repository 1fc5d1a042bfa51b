import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppFonts } from '../../theme/useAppFonts.js';
import { AppTheme } from './AppTheme.js';

export function RootLayout() {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppTheme>
          <Stack screenOptions={{ headerShown: false }} />
        </AppTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
