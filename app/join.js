export { JoinScreen as default } from '../src/screens/signIn/JoinScreen.js';
