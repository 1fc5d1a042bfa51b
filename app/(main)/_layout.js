export { MainLayout as default } from '../../src/components/shell/MainLayout.js';

// A link to any screen puts the workspace list under it.
export const unstable_settings = { anchor: 'index' };
