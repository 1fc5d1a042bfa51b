export { AdminSectionScreen as default } from '../../../src/screens/admin/AdminScreen.js';
