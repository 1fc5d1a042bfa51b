export { RowScreen as default } from '../../../../../src/screens/row/RowScreen.js';
