export { WorkspaceListScreen as default } from '../../src/screens/workspaceList/WorkspaceListScreen.js';
