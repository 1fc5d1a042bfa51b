export { SsoScreen as default } from '../src/screens/signIn/sso/SsoScreen.js';
