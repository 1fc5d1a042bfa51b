/** The accessible names by which both harnesses sign in. */
export const signInLabels = {
  email: 'Work e-mail',
  sso: 'Continue with SSO',
  sendCode: 'Send me a code',
  code: 'Sign-in code',
};
