export { DesignerScreen as default } from '../../../../src/screens/designer/DesignerScreen.js';
