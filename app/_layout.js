export { RootLayout as default } from '../src/components/shell/RootLayout.js';
