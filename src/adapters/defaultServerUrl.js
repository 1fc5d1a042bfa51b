/** Inlined at build time. When it is empty, the user enters the address at sign-in. */
export const defaultServerUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
