export { TablesScreen as default } from '../../../../src/screens/table/TablesScreen.js';
