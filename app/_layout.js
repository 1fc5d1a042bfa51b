export { RootLayout as default } from '../src/components/shell/RootLayout.js';
export { CrashScreen as ErrorBoundary } from '../src/screens/errors/CrashScreen.js';
