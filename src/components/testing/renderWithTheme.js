import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from '../../theme/index.js';
import { OverlayProvider } from '../ui/index.js';

function ThemeWrapper({ children }) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider appearance="light">
        <OverlayProvider>{children}</OverlayProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

/** Renders `element` inside the providers that the design system needs. */
export function renderWithTheme(element) {
  return render(element, { wrapper: ThemeWrapper });
}
