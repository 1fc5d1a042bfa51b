import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../../components/ui/index.js';
import { createStyles, ThemeProvider } from '../../theme/index.js';

function CrashMessage({ onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ErrorState
        title="Fieldstone ran into a problem"
        message="What you saved is still on this device. If this keeps happening, check that the device has free space."
        onRetry={onRetry}
      />
    </View>
  );
}

/** The root error boundary. It replaces the root layout, so none of the app's providers exist. */
export function CrashScreen({ retry }) {
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);

  return (
    <ThemeProvider>
      <CrashMessage onRetry={retry} />
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
