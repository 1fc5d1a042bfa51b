export { WelcomeScreen as default } from '../src/screens/signIn/WelcomeScreen.js';
